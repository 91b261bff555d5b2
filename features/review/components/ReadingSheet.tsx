import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LIST_SETTINGS } from '../../../components/layout/CardList';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { Sheet } from '../../../components/layout/Sheet';
import { AppText } from '../../../components/ui/AppText';
import { RawLineText } from '../../../components/ui/RawLines';
import { Segments } from '../../../components/ui/Segments';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { Tappable } from '../../../components/ui/Tappable';
import { rawText, type CsvDocument } from '../../../services/structure/document';
import type { Answers } from '../../../services/structure/options';
import type { Review } from '../../../services/structure/review';
import { excerpt } from '../../../services/text/visible';
import { themedStyles } from '../../../theme/theme';
import { SPACE } from '../../../theme/tokens';
import { LINE_MARKS, lineRoles, withMark, type LineMark } from '../reviewModel';

interface Props {
  document: CsvDocument;
  review: Review;
  answers: Answers;
  onChange(answers: Answers): void;
}

const TABS = {
  startLine: { name: 'Headings', hint: 'Tap the line that holds the headings.' },
  firstDataLine: { name: 'First row', hint: 'Tap the first data line.' },
  lastDataLine: { name: 'Last row', hint: 'Tap the last data line.' },
  more: { name: 'More', hint: undefined },
};

function LinePicker({
  document,
  review: { options },
  answers,
  onChange,
  mark,
}: Props & { mark: LineMark }): ReactElement {
  const styles = useStyles();
  const roles = useMemo(() => lineRoles(document, options), [document, options]);
  const lines = document.content(options.trimValues);
  return (
    <FlashList
      {...LIST_SETTINGS}
      data={lines}
      initialScrollIndex={mark === 'lastDataLine' && lines.length > 12 ? lines.length - 1 : undefined}
      renderItem={({ item }) => {
        const text = rawText(document, item);
        const role = roles.get(item.line);
        const marked = options[mark] === item.line;
        return (
          <Tappable
            role="checkbox"
            aria-checked={marked}
            aria-label={`Line ${item.line}, ${role ?? 'left out'}: ${excerpt(text, 80)}`}
            onPress={() =>
              onChange(
                withMark(
                  mark === 'startLine' && options.noHeadings ? { ...answers, noHeadings: false } : answers,
                  mark,
                  item.line,
                ),
              )
            }
            style={[styles.line, marked && styles.marked]}
          >
            <View style={styles.text}>
              <RawLineText line={item.line} text={text} struck={!role} />
            </View>
            <AppText kind="label" color={marked || role === 'Headings' ? 'onTint' : 'muted'}>
              {role ?? 'Left out'}
            </AppText>
          </Tappable>
        );
      }}
    />
  );
}

function Switches({ review: { options, suggestions }, answers, onChange }: Props): ReactElement {
  const toggle = (
    key: 'noHeadings' | 'dropEmptyRows' | 'trimValues' | 'trailingDelimiter',
    label: string,
    hint: string,
  ): ReactElement => (
    <SwitchRow label={label} hint={hint} on={options[key]} onChange={(on) => onChange({ ...answers, [key]: on })} />
  );
  const trailing = options.trailingDelimiter || suggestions.some(({ key }) => key === 'trailingDelimiter');
  return (
    <ScrollArea fill>
      {toggle('noHeadings', 'No line holds headings', 'Columns are named "Column 1", "Column 2" and so on.')}
      {toggle('dropEmptyRows', 'Leave out empty rows', 'Rows whose cells are all empty.')}
      {toggle('trimValues', 'Ignore spaces around values', 'Also before an opening quote.')}
      {trailing &&
        toggle('trailingDelimiter', 'Data lines end with a delimiter', 'The empty cell after it is left out.')}
    </ScrollArea>
  );
}

export function ReadingSheet({ onClose, ...props }: Props & { onClose(): void }): ReactElement {
  const styles = useStyles();
  const [tab, setTab] = useState<keyof typeof TABS>('startLine');
  return (
    <Sheet title="Reading options" scrolls={false} onClose={onClose}>
      <View style={styles.tabs}>
        <Segments
          hideLabel
          label="Option"
          values={[...LINE_MARKS, 'more']}
          nameOf={(each) => TABS[each].name}
          chosen={tab}
          hint={TABS[tab].hint}
          onChoose={setTab}
        />
      </View>
      {tab === 'more' ? <Switches {...props} /> : <LinePicker key={tab} mark={tab} {...props} />}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  tabs: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  marked: { backgroundColor: colors.tint },
  text: { flex: 1 },
}));
