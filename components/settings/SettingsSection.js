import { View } from 'react-native';

import RowGroup from '../ui/RowGroup';
import SectionHeading from '../ui/SectionHeading';

export default function SettingsSection({ title, children }) {
  return (
    <View>
      <SectionHeading>{title}</SectionHeading>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
