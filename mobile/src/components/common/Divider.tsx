import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '../../theme';

export default function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}
