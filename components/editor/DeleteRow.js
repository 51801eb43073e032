import Trash from 'lucide-react-native/icons/trash';

import useExclusiveAction from '../../hooks/useExclusiveAction';
import useDeleteEvent from '../events/useDeleteEvent';
import DetailRow from '../ui/DetailRow';
import RowGroup from '../ui/RowGroup';

export default function DeleteRow({ event, onDeleted }) {
  const confirmAndDelete = useDeleteEvent();
  const deleteEvent = useExclusiveAction(async () => {
    if (await confirmAndDelete(event)) {
      onDeleted();
    }
  });
  return (
    <RowGroup>
      <DetailRow icon={Trash} label="Delete" color="error" onPress={deleteEvent} />
    </RowGroup>
  );
}
