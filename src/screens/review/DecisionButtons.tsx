import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button, ButtonRow, TextLink} from '../../components';
import {spacing} from '../../theme';

/** The second tap of a double tap must not decide an expense that has only just appeared. */
const ACTIVATION_DELAY_MS = 400;

interface DecisionButtonsProps {
  /** Shown in the Approve label, which then needs the space of both icons. */
  amount?: string;
  disabled: boolean;
  onReject: () => void;
  onApprove: () => Promise<void>;
  /** Undefined when no other expense is pending. */
  onApproveAndNext?: () => Promise<void>;
}

export function DecisionButtons({
  amount,
  disabled,
  onReject,
  onApprove,
  onApproveAndNext,
}: DecisionButtonsProps): ReactElement {
  const {t} = useTranslation('review');
  const [isActivated, setIsActivated] = useState(false);
  const isDisabled = disabled || !isActivated;
  const hasAmount = amount !== undefined;

  useEffect(() => {
    const timer = setTimeout(() => setIsActivated(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <ButtonRow isContentSized={hasAmount}>
        <Button
          variant="dangerTonal"
          icon={hasAmount ? undefined : 'close'}
          label={t('decision.reject')}
          disabled={isDisabled}
          onPress={onReject}
          style={styles.button}
        />
        <Button
          variant="success"
          icon={hasAmount ? undefined : 'check'}
          label={
            hasAmount
              ? t('decision.approveAmount', {amount})
              : t('decision.approve')
          }
          disabled={isDisabled}
          onPress={onApprove}
          style={styles.button}
        />
      </ButtonRow>
      {onApproveAndNext && (
        <TextLink
          icon="check-all"
          label={t('decision.approveAndNext')}
          disabled={isDisabled}
          onPress={onApproveAndNext}
          style={styles.link}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1},
  link: {marginTop: -spacing.sm, marginBottom: -spacing.md},
});
