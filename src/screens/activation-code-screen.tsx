import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePremium } from '@/hooks/use-premium';
import type { BillingActionResult } from '@/premium/billing-actions';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { goBack } from '@/ui/go-back';
import { Row, RowGroup } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { TextField } from '@/ui/text-field';
import { useToast } from '@/ui/toast';

const CODE_PLACEHOLDER = 'XXXX-XXXX-…';
const FAILURE_RESULTS = [
  'malformedCode',
  'refused',
  'expired',
  'revoked',
  'unreachable',
  'certificateInvalid',
  'rateLimited',
  'serverError',
  'storageFailure',
] as const satisfies BillingActionResult[];

export function ActivationCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const premium = usePremium();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const abortControllerRef = useRef<AbortController>(null);
  const activation = useMutation({
    mutationFn: (signal: AbortSignal) => premium.activate(code, signal),
  });
  const failure = FAILURE_RESULTS.find((result) => result === activation.data);
  const isAccepted = activation.data === 'active' || activation.data === 'pending';

  useEffect(() => {
    if (isAccepted) {
      goBack();
    }
  }, [isAccepted]);

  function changeCode(text: string): void {
    setCode(text);
    if (failure) {
      activation.reset();
    }
  }

  function submitCode(): void {
    if (!activation.isPending) {
      abortControllerRef.current = new AbortController();
      activation.mutate(abortControllerRef.current.signal);
    }
  }

  async function pasteCode(): Promise<void> {
    const text = (await getStringAsync().catch(() => '')).trim();
    if (text === '') {
      showToast(t('activationCode.nothingToPaste'));
    } else {
      changeCode(text);
    }
  }

  return (
    <Screen
      variant="stack"
      title={t('activationCode.title')}
      footer={
        <Button
          label={t('activationCode.activate')}
          isLoading={activation.isPending}
          onPress={submitCode}
        />
      }
    >
      <TextField
        label={t('activationCode.fieldLabel')}
        placeholder={CODE_PLACEHOLDER}
        hint={t('activationCode.hint')}
        error={failure && t(`activationCode.errors.${failure}`)}
        value={code}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        // A Latin keyboard with digits in every language, which also does not learn the code.
        keyboardType="visible-password"
        returnKeyType="done"
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
      />
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label={t('activationCode.paste')}
        disabled={activation.isPending}
        onPress={pasteCode}
      />
      <Section title={t('activationCode.sources.title')}>
        <RowGroup>
          <Row
            icon={ReceiptText}
            title={t('activationCode.sources.checkout.title')}
            description={t('activationCode.sources.checkout.description')}
          />
          <Row
            icon={Smartphone}
            title={t('activationCode.sources.phone.title')}
            description={t('activationCode.sources.phone.description')}
          />
        </RowGroup>
      </Section>
      <DiscardGuard
        isEnabled={code.trim() !== '' && !isAccepted}
        onDiscard={() => abortControllerRef.current?.abort()}
      />
    </Screen>
  );
}

interface DiscardGuardProps {
  isEnabled: boolean;
  onDiscard: () => void;
}

/** Asks before the back button or Android back discards the typed code. */
function DiscardGuard({ isEnabled, onDiscard }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function discardCode(): void {
    onDiscard();
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('activationCode.discard.title')}
      message={t('activationCode.discard.message')}
      confirmLabel={t('activationCode.discard.confirm')}
      isDestructive
      onConfirm={discardCode}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
