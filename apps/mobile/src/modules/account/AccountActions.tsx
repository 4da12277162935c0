import { router } from 'expo-router';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { ItemCard } from '@/theme/content/ItemCard';
import { exportAllData } from './export-all';

export function ExportAllCard() {
  const [packing, setPacking] = useState(false);
  return (
    <ItemCard
      icon={DownloadSimpleIcon}
      title="Export all data"
      detail={packing ? 'Packing the archive…' : 'Flights, invoices, documents and scans'}
      onPress={() => {
        setPacking(true);
        return exportAllData().finally(() => setPacking(false));
      }}
    />
  );
}

export function AccountActions() {
  return (
    <>
      <ExportAllCard />
      <ItemCard
        icon={TrashIcon}
        iconTone="danger"
        title="Delete account"
        onPress={() => router.push('/settings/delete-account')}
      />
    </>
  );
}
