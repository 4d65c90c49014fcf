import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../api';
import {
  Amount,
  CategoryIcon,
  FieldError,
  ListRow,
  RowGroup,
  Text,
  TextLink,
} from '../../components';
import {DraftBadge, useDiscardDraft} from '../../components/timeline';
import {isDraftEditable, useDraftActions, type Draft} from '../../hooks';
import {spacing} from '../../theme';
import {formatRelativeDate, joinDetails} from '../../utils';

export function DraftCard({draft}: {draft: Draft}): ReactElement {
  const {t} = useTranslation(['sync', 'common']);
  const {navigate} = useNavigation();
  const {retryDraft} = useDraftActions();
  const discardDraft = useDiscardDraft();
  const {id, amount, category, date, note, photoIds, status, error} = draft;
  const categoryName = t(`common:category.${category}`);
  const isEditable = isDraftEditable(draft);
  const canRetry = status === 'failed' || status === 'refused';

  return (
    <RowGroup>
      <View>
        <ListRow
          title={note || categoryName}
          subtitle={joinDetails(
            formatRelativeDate(date),
            t('photoCount', {count: photoIds.length}),
          )}
          leading={<CategoryIcon category={category} />}
          badge={<DraftBadge status={status} />}
          trailing={<Amount value={amount} />}
        />
        {error && (
          <FieldError message={getErrorMessage(error)} style={styles.message} />
        )}
        {!isEditable && (
          <Text variant="small" color="textSecondary" style={styles.message}>
            {t(status === 'uploading' ? 'uploading' : 'unanswered')}
          </Text>
        )}
      </View>
      {(canRetry || isEditable) && (
        <View style={styles.actions}>
          {canRetry && (
            <TextLink
              icon="refresh"
              label={t('retryUpload')}
              onPress={() => retryDraft(id)}
            />
          )}
          {isEditable && (
            <>
              <TextLink
                icon="pencil-outline"
                label={t('common:actions.edit')}
                onPress={() =>
                  navigate('ExpenseForm', {mode: 'editDraft', draftId: id})
                }
              />
              <TextLink
                icon="delete-outline"
                color="danger"
                label={t('common:actions.discard')}
                onPress={() => discardDraft(draft)}
              />
            </>
          )}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  message: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
});
