import { useState } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import type { DocumentPreviewProps } from '@/lib/device/printer';

export function DocumentPreview({ html, contentWidth, accessibilityLabel }: DocumentPreviewProps) {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const scale = layout ? layout.width / contentWidth : 0;

  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {layout && scale > 0 && (
        <iframe
          title={accessibilityLabel}
          srcDoc={html}
          sandbox="allow-same-origin"
          style={{
            position: 'absolute',
            top: 0,
            left: 0,
            width: contentWidth,
            height: layout.height / scale,
            border: 0,
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}
