import { useEffect } from 'react';

import DuplicateEventEditor from '../../components/editor/DuplicateEventEditor';
import NewEventEditor from '../../components/editor/NewEventEditor';
import SavedEventEditor from '../../components/editor/SavedEventEditor';
import Screen from '../../components/ui/Screen';
import { suspendToast } from '../../components/ui/showToast';

/** The route has one of `event`, `duplicateOf` and `dateKey`; the last with an optional `template`. */
export default function EditorScreen({ route }) {
  const { event, duplicateOf, dateKey, template } = route.params;
  // The previous screen's toast would cover the form.
  useEffect(() => suspendToast(), []);
  return (
    <Screen>
      {event && <SavedEventEditor event={event} />}
      {duplicateOf && <DuplicateEventEditor original={duplicateOf} />}
      {dateKey && <NewEventEditor dateKey={dateKey} template={template} />}
    </Screen>
  );
}
