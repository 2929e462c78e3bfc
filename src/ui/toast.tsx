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

import type { Action } from './button';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { opacity, radius, sizes, spacing, useColors } from './theme';

const VISIBLE_DURATION_MS = 4_000;
const VISIBLE_DURATION_WITH_ACTION_MS = 10_000;
/** Keeps the toast above the tab bar. */
const BOTTOM_OFFSET = 84;

const TOAST_ICONS = { info: Info, success: CircleCheck, error: CircleAlert };

type ToastKind = keyof typeof TOAST_ICONS;
type ShowToast = (message: string, kind?: ToastKind, action?: Action) => void;

interface ToastContent {
  message: string;
  kind: ToastKind;
  action?: Action;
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
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? VISIBLE_DURATION_WITH_ACTION_MS : VISIBLE_DURATION_MS;
    const timerId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timerId);
  }, [toast]);

  const showToast: ShowToast = (message, kind = 'info', action) =>
    setToast({ message, kind, action });

  return (
    <ShowToastContext value={showToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
        {toast && <Toast {...toast} onClose={() => setToast(null)} />}
      </KeyboardAvoidingView>
    </ShowToastContext>
  );
}

interface ToastProps extends ToastContent {
  onClose: () => void;
}

function Toast({ message, kind, action, onClose }: ToastProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const marginBottom = insets.bottom + BOTTOM_OFFSET;
  // A toast with no action lets touches through to the screen.
  const pointerEvents = action ? 'auto' : 'none';

  function runAction(): void {
    onClose();
    action?.onPress();
  }

  return (
    <View style={[styles.container, { marginBottom, pointerEvents }]}>
      <View style={[styles.toast, { backgroundColor: colors.textPrimary }]}>
        <Icon icon={TOAST_ICONS[kind]} color="background" size={20} />
        <Text color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            style={({ pressed }) => [styles.action, pressed && styles.pressedAction]}
            onPress={runAction}
          >
            <Text variant="action" color="inverseAccent">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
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
  message: { flex: 1 },
  // The negative margins keep the touch target from enlarging the toast.
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
    paddingHorizontal: spacing.md,
  },
  pressedAction: { opacity: opacity.pressed },
});
