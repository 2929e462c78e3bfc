import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconProps } from './icon';
import { Text } from './text';
import { radius, sizes, spacing, useColors } from './theme';

const VISIBLE_DURATION_MS = 4_000;
/** Keeps the toast above the tab bar. */
const BOTTOM_OFFSET = 84;

const TOAST_ICONS = {
  info: { icon: Info, color: 'accent' },
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'error' },
} satisfies Record<string, IconProps>;

export type ToastKind = keyof typeof TOAST_ICONS;
type ShowToast = (message: string, kind?: ToastKind) => void;

interface ToastProps {
  message: string;
  kind: ToastKind;
}

const ShowToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) {
    throw new Error('useToast was called outside ToastHost');
  }
  return showToast;
}

/** Returns a rejection handler for a write to storage. */
export function useSaveFailureToast(): () => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return () => showToast(t('common.saveFailed'), 'error');
}

/** Shows one toast at a time above `children`. */
export function ToastHost({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timerId = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [toast]);

  const showToast: ShowToast = (message, kind = 'info') => setToast({ message, kind });

  return (
    <ShowToastContext value={showToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
        {toast && <Toast {...toast} />}
      </KeyboardAvoidingView>
    </ShowToastContext>
  );
}

function Toast({ message, kind }: ToastProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const marginBottom = insets.bottom + BOTTOM_OFFSET;
  const surfaceColors = { backgroundColor: colors.surfacePressed, borderColor: colors.border };
  return (
    <View style={[styles.container, { marginBottom }]}>
      <View style={[styles.toast, surfaceColors]}>
        <Icon {...TOAST_ICONS[kind]} size={20} />
        <Text style={styles.message}>{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'none' },
  container: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: spacing.lg },
  toast: {
    flexShrink: 1,
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.field,
    elevation: 6,
  },
  message: { flexShrink: 1 },
});
