import { findDataProtectionContact } from '@serambi/contracts/estates';
import { ListGroup, ListRow, Section, Spinner } from '@serambi/ui-mobile';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../common/adapters-context';
import { useErrorToast } from '../../common/i18n/use-error-toast';
import { useResident } from '../../common/resident/resident-context';
import { useApi } from '../../common/session/session-context';
import { PrivacySheet } from '../auth/privacy-sheet';
import { DeletionRow } from './deletion-row';

export function DataSection(): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const { sharing } = useAdapters();
  const { contacts } = useResident().estate;
  const api = useApi();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);

  const download = useMutation({
    async mutationFn() {
      const { data } = await api.http.GET('/me/data-export');
      await sharing.shareFile({
        bytes: new TextEncoder().encode(JSON.stringify(data, null, 2)),
        fileName: 'serambi-data.json',
        mimeType: 'application/json',
      });
    },
    onError: useErrorToast(),
  });

  return (
    <Section title={t('data.title')}>
      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          tone="info"
          title={t('auth:privacy.readMore')}
          onPress={() => setIsNoticeOpen(true)}
        />
        <ListRow
          icon="download-outline"
          tone="info"
          title={t('data.download')}
          isDisabled={download.isPending}
          trailing={download.isPending && <Spinner />}
          onPress={() => download.mutate()}
        />
        <DeletionRow />
      </ListGroup>
      <PrivacySheet
        isOpen={isNoticeOpen}
        dataProtectionContact={findDataProtectionContact(contacts)}
        onClose={() => setIsNoticeOpen(false)}
      />
    </Section>
  );
}
