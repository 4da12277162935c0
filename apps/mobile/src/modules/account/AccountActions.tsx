import { router } from 'expo-router';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { Button } from '@/theme/Button';
import { ItemCard } from '@/theme/ItemCard';
import { exportAllData } from './export-all';

export function ExportAllButton() {
  return (
    <Button
      variant="secondary"
      icon={DownloadSimpleIcon}
      label="Export all data"
      onPress={exportAllData}
    />
  );
}

export function AccountActions() {
  return (
    <>
      <ItemCard
        icon={TrashIcon}
        iconTone="danger"
        title="Delete account"
        onPress={() => router.push('/settings/delete-account')}
      />
      <ExportAllButton />
    </>
  );
}
