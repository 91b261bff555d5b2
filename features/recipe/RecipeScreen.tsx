import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ManageRecord } from '../../components/records/ManageRecord';
import { PairingSheet } from '../../components/records/PairingSheet';
import { Unavailable } from '../../components/records/Unavailable';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FactList } from '../../components/ui/FactList';
import { NumberedList } from '../../components/ui/NumberedList';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useListed } from '../../context/library';
import { useOpenOnSource } from '../../hooks/useOpenOnSource';
import { incompatibility } from '../../services/shaping/compatibility';
import { describePlan } from '../../services/shaping/describe';
import { isDamaged } from '../../services/store/records';
import { formatMoment } from '../../services/text/time';

export function RecipeScreen(): ReactElement {
  const recipe = useListed('recipe', useLocalSearchParams<{ id: string }>().id);
  const open = useOpenOnSource();
  const [target, setTarget] = useState<'result' | 'shape' | null>(null);
  if (!recipe || isDamaged(recipe)) return <Unavailable kind="recipe" entry={recipe} />;

  const steps = describePlan(recipe, recipe.schema);
  return (
    <Screen
      title={recipe.name}
      subtitle="Recipe"
      tools={
        <ManageRecord kind="recipe" record={recipe}>
          <FactList facts={[{ label: 'Saved', value: formatMoment(recipe.createdAt) }]} />
        </ManageRecord>
      }
      actions={
        <>
          <Button label="Edit a copy" size="main" look="tonal" onPress={() => setTarget('shape')} />
          <Button label="Apply" icon="play" size="main" onPress={() => setTarget('result')} />
        </>
      }
    >
      <SectionTitle title="Steps" />
      <NumberedList items={steps.length > 0 ? steps : ['Keep every row and column as it is.']} />
      <SectionTitle title="Required headings" />
      <AppText kind="note" color="muted">
        A source needs exactly these, in this order and spelling.
      </AppText>
      <NumberedList items={recipe.schema} />
      {target && (
        <PairingSheet
          kind="source"
          refusalOf={(source) => incompatibility(recipe.schema, source.headers)}
          onChoose={(source) => open(source.id, target, { plan: recipe, recipeName: recipe.name })}
          onClose={() => setTarget(null)}
        />
      )}
    </Screen>
  );
}
