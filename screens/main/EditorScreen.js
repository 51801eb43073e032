import DuplicateEventEditor from '../../components/editor/DuplicateEventEditor';
import NewEventEditor from '../../components/editor/NewEventEditor';
import SavedEventEditor from '../../components/editor/SavedEventEditor';
import Screen from '../../components/ui/Screen';

/** The route has one of `event`, `duplicateOf` and `dateKey`; the last with an optional `template`. */
export default function EditorScreen({ route }) {
  const { event, duplicateOf, dateKey, template } = route.params;
  return (
    <Screen>
      {event && <SavedEventEditor event={event} />}
      {duplicateOf && <DuplicateEventEditor original={duplicateOf} />}
      {dateKey && <NewEventEditor dateKey={dateKey} template={template} />}
    </Screen>
  );
}
