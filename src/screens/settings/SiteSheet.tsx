import {yupResolver} from '@hookform/resolvers/yup';
import {type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {
  showFormError,
  useCreateSiteMutation,
  useUpdateSiteMutation,
  type SiteResponse,
} from '../../api';
import {
  Banner,
  Button,
  Sheet,
  Text,
  TextField,
  useConfirmDiscard,
  useToast,
} from '../../components';
import {useRecordId} from '../../hooks';
import {createNameRule} from '../../utils';

const schema = object({name: createNameRule()});

interface SiteSheetProps {
  /** Omit it to add a site. */
  site?: SiteResponse;
  onClose: () => void;
}

export function SiteSheet({site, onClose}: SiteSheetProps): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const newSiteId = useRecordId();
  const [createSite] = useCreateSiteMutation();
  const [updateSite] = useUpdateSiteMutation();
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard();

  const {control, handleSubmit, setError, formState} = useForm({
    resolver: yupResolver(schema),
    defaultValues: {name: site?.name ?? ''},
  });
  const {errors, isDirty} = formState;
  const errorMessage = errors.root?.message;

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  /** Saves the typed name together with `active`, which is omitted when it does not change. */
  function saveSite(
    outcome: 'saved' | 'archived' | 'restored',
    active?: boolean,
  ): Promise<void> {
    return handleSubmit(async ({name}) => {
      try {
        await (site
          ? updateSite({siteId: site.id, siteUpdate: {name, active}}).unwrap()
          : createSite({siteCreate: {id: newSiteId, name}}).unwrap());
        onClose();
        showToast(t(`sites.${outcome}`), 'success');
      } catch (error) {
        showFormError(error, setError, {name: 'name', site_name_taken: 'name'});
      }
    })();
  }

  return (
    <Sheet
      isVisible
      onClose={requestClose}
      title={t(site ? 'sites.edit' : 'sites.add')}
      footer={
        <>
          <Button
            label={t('common:actions.save')}
            onPress={() => saveSite('saved')}
          />
          {site && (
            <Button
              variant="tonal"
              icon={site.active ? 'archive-outline' : 'restore'}
              label={t(site.active ? 'sites.archive' : 'sites.restore')}
              onPress={() =>
                saveSite(site.active ? 'archived' : 'restored', !site.active)
              }
            />
          )}
          {site && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('sites.archiveHint')}
            </Text>
          )}
        </>
      }>
      <TextField
        control={control}
        name="name"
        label={t('sites.name')}
        hint={site ? undefined : t('sites.nameHint')}
        autoCapitalize="words"
        autoFocus={!site}
      />
      {!!errorMessage && <Banner tone="danger" message={errorMessage} />}
    </Sheet>
  );
}
