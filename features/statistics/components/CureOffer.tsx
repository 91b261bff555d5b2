import type { ReactElement } from 'react';
import { Tiles } from '../../../components/figures/Tiles';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { otherSeparator, showDecimal } from '../../../services/decimal/grammar';
import { cureLabel } from '../../../services/profile/diagnosis';
import { coverage } from '../../../services/statistics/figures';
import { themedStyles } from '../../../theme/theme';
import type { Choices, Results } from '../statisticsModel';

interface Props {
  results: Results;
  onChange(change: Partial<Choices>): void;
}

/** Leads the figures where one tap would make invalid cells count. */
export function CureOffer({
  results: {
    figures,
    diagnosis,
    cleanedSum,
    reading: { separator },
  },
  onChange,
}: Props): ReactElement | null {
  const styles = useStyles();
  if (!diagnosis?.cure) return null;
  const { cure, message } = diagnosis;
  const values = figures.valid + figures.invalid;
  return (
    <Card style={styles.card}>
      <AppText kind="card" color="caution">
        The sum leaves some numbers out
      </AppText>
      <AppText kind="note" color="caution">
        {message}
      </AppText>
      {cleanedSum && (
        <Tiles
          facts={[
            { label: 'Sum as typed', value: showDecimal(figures.sum, separator), caveat: coverage(figures) },
            {
              label: 'Sum when cleaned',
              value: showDecimal(cleanedSum.sum, separator),
              caveat: coverage({ valid: cleanedSum.valid, invalid: values - cleanedSum.valid }),
              color: 'good',
            },
          ]}
        />
      )}
      <Button
        label={cureLabel(cure, separator)}
        onPress={() => onChange(cure === 'clean' ? { clean: true } : { separator: otherSeparator(separator) })}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 10, borderColor: colors.caution, backgroundColor: colors.cautionTint },
}));
