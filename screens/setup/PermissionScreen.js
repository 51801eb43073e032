import PermissionPrompt from '../../components/permission/PermissionPrompt';
import Screen from '../../components/ui/Screen';

export default function PermissionScreen() {
  return (
    <Screen edges={['top', 'bottom']}>
      <PermissionPrompt />
    </Screen>
  );
}
