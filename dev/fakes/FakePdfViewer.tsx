import { useEffect } from 'react';
import { Text } from 'react-native';
import type { PdfViewerProps } from '../../src/services/PdfViewer';

const FakePdfViewer = ({
  file,
  accessibilityLabel,
  onLoad,
}: PdfViewerProps) => {
  useEffect(() => {
    onLoad?.();
  }, [onLoad]);

  return <Text accessibilityLabel={accessibilityLabel}>{file.name}</Text>;
};

export default FakePdfViewer;
