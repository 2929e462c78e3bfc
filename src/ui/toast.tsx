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

import { Icon } from './icon';
import { Text } from './text';
import { radius, sizes, spacing, useColors } from './theme';

const VISIBLE_DURATION_MS = 4_000;
/** Keeps the toast above the tab bar. */
const BOTTOM_OFFSET = 84;

const TOAST_ICONS = { info: Info, success: CircleCheck, error: CircleAlert };

type ToastKind = keyof typeof TOAST_ICONS;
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
  return (
    <View style={[styles.container, { marginBottom }]}>
      <View style={[styles.toast, { backgroundColor: colors.textPrimary }]}>
        <Icon icon={TOAST_ICONS[kind]} color="background" size={20} />
        <Text color="background" style={styles.message}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'none' },
  container: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: spacing.lg },
  toast: {
    flex: 1,
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    elevation: 6,
  },
  message: { flexShrink: 1 },
});
