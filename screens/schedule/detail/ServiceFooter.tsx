import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { FooterBar } from '../../../components/FooterBar';
import type { Service } from '../../../model/types';
import { Column } from '../../../theme';

type Props = {
  service: Service;
  isEditable: boolean;
  /** Undefined while the chart is already on screen. */
  onPlaySet?: () => void;
  onPublish: () => void;
};

/** The main actions of Service detail. It applies the bottom inset, even with no action. */
export function ServiceFooter({
  service,
  isEditable,
  onPlaySet,
  onPublish,
}: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasSongs = service.items.length > 0;
  const canPublish = isEditable && service.status === 'draft';
  const canPlay = hasSongs && onPlaySet !== undefined;
  const needsSongs = isEditable && !hasSongs;

  if (!canPlay && !needsSongs && !canPublish) {
    return <Column style={{ height: insets.bottom }} />;
  }
  return (
    <FooterBar>
      {canPlay && (
        <Button
          label="Play set"
          icon="play"
          variant={canPublish ? 'outlined' : 'filled'}
          fill
          onPress={onPlaySet}
        />
      )}
      {needsSongs && (
        <Button
          label="Pick songs"
          icon="playlist-plus"
          variant="filled"
          fill
          onPress={() =>
            navigation.navigate('AddSongs', { serviceId: service.id })
          }
        />
      )}
      {canPublish && (
        <Button
          label="Publish"
          icon="send"
          variant={hasSongs ? 'filled' : 'outlined'}
          fill
          onPress={onPublish}
        />
      )}
    </FooterBar>
  );
}
