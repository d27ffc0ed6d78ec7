import { useEffect } from 'react';
import { Screen } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { ThemeProvider } from '../../theme';
import { useShowing } from './use-viewer';
import { Viewer } from './Viewer';

export function ViewerScreen({ navigation }: ScreenProps<'Viewer'>) {
  const { showing } = useShowing();
  const hasPhotos = showing !== null && showing.source.photos.length > 0;

  useEffect(() => {
    if (!hasPhotos && navigation.isFocused()) navigation.goBack();
  }, [hasPhotos, navigation]);

  return (
    <ThemeProvider scheme="plum">
      <Screen>
        {hasPhotos && (
          <Viewer
            source={showing.source}
            firstIndex={showing.firstIndex}
            onClose={() => navigation.goBack()}
          />
        )}
      </Screen>
    </ThemeProvider>
  );
}
