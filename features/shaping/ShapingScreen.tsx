import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { LeaveGuard } from '../../components/layout/LeaveGuard';
import { Screen } from '../../components/layout/Screen';
import { Sheet } from '../../components/layout/Sheet';
import { SourceGate } from '../../components/records/SourceGate';
import { Button } from '../../components/ui/Button';
import { NameForm } from '../../components/ui/NameForm';
import { Notice } from '../../components/ui/Notice';
import { useHandoff } from '../../context/handoff';
import { useLibraryActions } from '../../context/library';
import { useOpenOnSource } from '../../hooks/useOpenOnSource';
import { blankPlan } from '../../services/shaping/plan';
import type { Source } from '../../services/store/records';
import { countOf, formatCount, quoted } from '../../services/text/phrases';
import { CleaningPart } from './components/CleaningPart';
import { ColumnsPart } from './components/ColumnsPart';
import { FilterPart } from './components/FilterPart';
import { SeparatorPart } from './components/SeparatorPart';
import { SortPart } from './components/SortPart';
import { TotalsPart } from './components/TotalsPart';
import { useDraft } from './useDraft';

function Shaping({ source }: { source: Source }): ReactElement {
  const params = useLocalSearchParams<{ draft?: string; column?: string }>();
  const handed = useHandoff('draft', params.draft);
  const open = useOpenOnSource();
  const { save } = useLibraryActions();
  const { editor, columns, setColumns, plan, blocker, kept, unsaved, markSaved } = useDraft(
    source,
    handed?.plan ?? blankPlan(source.headers),
  );
  const [naming, setNaming] = useState(false);
  const [savedAs, setSavedAs] = useState<string | null>(null);

  async function saveRecipe(name: string): Promise<void> {
    await save('recipe', { ...plan, name, schema: source.headers });
    markSaved();
    setSavedAs(name);
    setNaming(false);
  }

  return (
    <Screen
      title="Shaping"
      subtitle={source.name}
      status={blocker ?? `Keeps ${formatCount(kept)} of ${countOf(source.rowCount, 'row')}`}
      notices={
        savedAs !== null && !unsaved && <Notice tone="good" message={`Saved as the recipe ${quoted(savedAs)}.`} />
      }
      actions={
        <>
          <Button
            label="Save as recipe"
            size="main"
            look="tonal"
            disabled={blocker !== null}
            onPress={() => setNaming(true)}
          />
          <Button
            label="Preview"
            icon="eye-outline"
            size="main"
            disabled={blocker !== null}
            onPress={() => open(source.id, 'result', { plan, fromShaping: true, onChange: editor.onChange })}
          />
        </>
      }
    >
      {/* From a tap on a heading, the columns start folded, so that the new step is in view. */}
      <ColumnsPart
        headers={source.headers}
        columns={columns}
        onChange={setColumns}
        startFolded={params.column !== undefined}
      />
      <FilterPart {...editor} />
      <SortPart {...editor} />
      <CleaningPart {...editor} />
      <TotalsPart {...editor} />
      <SeparatorPart {...editor} />
      {naming && (
        <Sheet title="Save this recipe" onClose={() => setNaming(false)}>
          <NameForm
            label="Name"
            initial={handed?.recipeName ? `${handed.recipeName} (copy)` : `${source.name} recipe`}
            onSave={saveRecipe}
          />
        </Sheet>
      )}
      <LeaveGuard
        active={unsaved}
        title="Discard this shaping?"
        message="Its steps are lost unless you save them as a recipe. The source stays as it is."
      />
    </Screen>
  );
}

export function ShapingScreen(): ReactElement {
  return <SourceGate>{(source) => <Shaping source={source} />}</SourceGate>;
}
