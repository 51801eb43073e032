import useReload from '../../hooks/useReload';
import MessageView from '../ui/MessageView';

export default function LoadError() {
  const reload = useReload();
  return (
    <MessageView
      title="Couldn’t read your calendar"
      message="Your events are safe. The phone’s calendar just didn’t answer."
      actionLabel="Try again"
      onAction={reload}
    />
  );
}
