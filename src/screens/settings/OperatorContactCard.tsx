import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {useGetOperatorContactQuery} from '../../api';
import {
  Button,
  Card,
  CardSkeleton,
  QueryPlaceholder,
  Text,
  useToast,
} from '../../components';
import {useLoadState, useMembership} from '../../hooks';

interface OperatorContactCardProps {
  title: string;
  message: string;
}

export function OperatorContactCard({
  title,
  message,
}: OperatorContactCardProps): ReactElement {
  const {t} = useTranslation('plan');
  const {id, name} = useMembership().organization;
  const query = useLoadState(useGetOperatorContactQuery());
  const showToast = useToast();
  if (!query.data) {
    return <QueryPlaceholder query={query} skeleton={<CardSkeleton />} />;
  }
  const {email} = query.data;

  async function composeEmail(): Promise<void> {
    const subject = encodeURIComponent(t('contact.subject', {name, id}));
    try {
      await Linking.openURL(`mailto:${email}?subject=${subject}`);
    } catch {
      showToast(t('contact.noMailApp', {email}), 'error');
    }
  }

  return (
    <Card title={title}>
      <Text color="textSecondary">{message}</Text>
      <Text selectable variant="section">
        {email}
      </Text>
      <Button
        variant="outline"
        icon="email-outline"
        label={t('contact.write')}
        onPress={composeEmail}
      />
    </Card>
  );
}
