import { WebView } from 'react-native-webview';

import type { DocumentPreviewProps } from '../printer';

export function DocumentPreview({ html, contentWidth, accessibilityLabel }: DocumentPreviewProps) {
  const viewportTag = `<meta name="viewport" content="width=${Math.ceil(contentWidth)}">`;

  return (
    <WebView
      source={{ html: html.replace('</head>', `${viewportTag}</head>`) }}
      accessibilityLabel={accessibilityLabel}
      // A URL outside `originWhitelist` would be opened in the system browser instead of refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      javaScriptEnabled={false}
      textZoom={100}
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  );
}
