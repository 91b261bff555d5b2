import type { ReactElement } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Described } from '../../../components/ui/Described';
import { IconBadge } from '../../../components/ui/IconBadge';
import { RawLines } from '../../../components/ui/RawLines';
import { Tappable } from '../../../components/ui/Tappable';
import { themedStyles } from '../../../theme/theme';
import { RADIUS, SPACE } from '../../../theme/tokens';

export function PickZone({ onPick }: { onPick(): void }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label="Choose a file" onPress={onPick} style={styles.zone}>
      <IconBadge icon="document-attach-outline" shape="disc" />
      <AppText kind="title">Choose a file</AppText>
    </Tappable>
  );
}

interface Props {
  title: string;
  size: string;
  text: string;
  action: { label: string; onPress(): void };
}

const LINES_SHOWN = 5;
const SEARCHED = 4000;

/** A text that is ready for review, with its first lines so that the user can see its delimiter. */
export function TextCard({ title, size, text, action }: Props): ReactElement {
  const styles = useStyles();
  const lines = text
    .substring(0, SEARCHED)
    .trimEnd()
    .split(/\r\n|\r|\n/, LINES_SHOWN);
  return (
    <Card style={styles.chosen}>
      <Described icon="document-text" title={title} text={size} />
      <RawLines lines={lines.map((line, index) => ({ line: index + 1, text: line }))} />
      <Button {...action} look="quiet" size="small" />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  zone: {
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.xl,
    borderRadius: RADIUS.zone,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
}));
