import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {MemberResponse} from '../../../api';
import {Button, ButtonRow, Card, LargeAmount, Text} from '../../../components';
import {usePlanGuard} from '../../../hooks';
import {spacing} from '../../../theme';
import {formatMoney, parseApiAmount} from '../../../utils';
import {MemberBadge} from '../MemberBadge';
import {getMemberName} from '../memberText';

interface EmployeeBalanceCardProps {
  member: MemberResponse;
  isReadOnly: boolean;
}

export function EmployeeBalanceCard({
  member,
  isReadOnly,
}: EmployeeBalanceCardProps): ReactElement {
  const {t} = useTranslation(['members', 'cash']);
  const navigation = useNavigation();
  const requirePlan = usePlanGuard();

  const balance = parseApiAmount(member.balance);

  const canAssign = !isReadOnly && member.active;
  const canTakeBack = !isReadOnly && balance > 0;
  const memberId = member.id;

  return (
    <Card>
      <View accessible style={styles.summary}>
        <Text variant="caption" color="textSecondary">
          {t('detail.balance')}
        </Text>
        <View style={styles.figure}>
          <LargeAmount value={balance} />
          <MemberBadge member={member} />
        </View>
        {balance < 0 && (
          <Text color="danger">
            {t('detail.owed', {
              name: getMemberName(member),
              amount: formatMoney(-balance),
            })}
          </Text>
        )}
        {balance >= 0 && member.active && (
          <Text variant="caption" color="textSecondary">
            {t('detail.alertAt', {
              amount: formatMoney(member.effective_threshold),
            })}
          </Text>
        )}
      </View>
      {(canAssign || canTakeBack) && (
        <ButtonRow isContentSized>
          {canAssign && (
            <Button
              label={t('cash:assign.action')}
              onPress={requirePlan(() =>
                navigation.navigate('AssignCash', {memberId}),
              )}
            />
          )}
          {canTakeBack && (
            <Button
              variant="outline"
              label={t('cash:return.action')}
              onPress={() => navigation.navigate('ReturnCash', {memberId})}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 2},
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
