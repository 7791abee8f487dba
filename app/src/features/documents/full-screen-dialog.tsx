import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, ScreenFrame, useTheme } from '../../ui';

interface FullScreenDialogProps {
  title: string;
  footer: ReactNode;
  onClose: () => void;
  renderContent: (size: { width: number; height: number }) => ReactNode;
}

export function FullScreenDialog({ title, footer, onClose, renderContent }: FullScreenDialogProps) {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [size, setSize] = useState<{ width: number; height: number }>();
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={{
          flex: 1,
          paddingTop: top,
          paddingBottom: bottom,
          paddingLeft: left,
          paddingRight: right,
          backgroundColor: colors.background,
        }}
      >
        <ScreenFrame
          title={title}
          actions={<IconButton label="Close" icon={X} onPress={onClose} />}
          footer={footer}
          isScrollable={false}
          isFullWidth
        >
          <View style={{ flex: 1, overflow: 'hidden' }} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
            {size && renderContent(size)}
          </View>
        </ScreenFrame>
      </View>
    </Modal>
  );
}
