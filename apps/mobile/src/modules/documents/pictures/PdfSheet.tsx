import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { View } from 'react-native';
import { Icon } from '@/theme/content/Icon';
import { Text } from '@/theme/content/Text';

/** Stands for a PDF whose pages the server has not drawn yet. */
export function PdfSheet({ caption }: { caption: string }) {
  return (
    <View className="flex-1 items-center justify-center gap-1 rounded-md bg-card p-2">
      <Icon icon={FilePdfIcon} size={32} />
      <Text variant="detail" numberOfLines={2} className="max-w-full text-center">
        {caption}
      </Text>
    </View>
  );
}
