import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import {
  insertPlaceholder,
  MAX_BODY_BYTES,
  PLACEHOLDER_NAMES,
  type PlaceholderName,
  type TemplateProblem,
  type TextSelection,
} from '../../domain/templates';
import { createStyles, useStyles } from '../../theme';
import type { TemplateDraft, TemplateEdit } from './useTemplateEditor';

type TemplateBodyCardProps = { draft: TemplateDraft; onEdit(edit: TemplateEdit): void };

// Above the byte limit, so that a long paste shows an error and is not cut silently.
const MAX_INPUT_LENGTH = 2 * MAX_BODY_BYTES;

export function TemplateBodyCard({ draft, onEdit }: TemplateBodyCardProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles(makeStyles);
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextSelection | null>(null);
  // Set only right after an insert: a controlled selection disturbs Hangul composition.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  function describeProblem(problem: TemplateProblem): string {
    if (!('text' in problem)) return t(`errors.${problem.code}`);
    return t(`templates.problems.${problem.code}`, { text: problem.text });
  }

  function insertAtCursor(name: PlaceholderName): void {
    const selection = selectionRef.current ?? { start: draft.body.length, end: draft.body.length };
    const { body, cursorIndex } = insertPlaceholder(draft.body, name, selection);
    inputRef.current?.focus();
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    setRequestedSelection(selectionRef.current);
    onEdit({ body });
  }

  function replaceBody(body: string): void {
    setRequestedSelection(undefined);
    onEdit({ body });
  }

  return (
    <Card>
      <TextField
        ref={inputRef}
        multiline
        isLabelHidden
        autoCapitalize="none"
        label={t('templates.bodyLabel')}
        maxLength={MAX_INPUT_LENGTH}
        error={draft.problem ? describeProblem(draft.problem) : undefined}
        value={draft.body}
        selection={requestedSelection}
        onChangeText={replaceBody}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setRequestedSelection(undefined);
        }}
      />
      <View style={styles.chips}>
        {PLACEHOLDER_NAMES.map((name) => (
          <Chip
            key={name}
            isOnSurface
            label={t(`templates.placeholders.${name}`)}
            accessibilityLabel={t('templates.insertPlaceholder', {
              name: t(`templates.placeholders.${name}`),
            })}
            onPress={() => insertAtCursor(name)}
          />
        ))}
      </View>
      {draft.body !== draft.defaultBody && (
        <Button
          label={t('templates.reset')}
          icon="refresh"
          variant="ghost"
          size="compact"
          style={styles.resetButton}
          onPress={() => {
            selectionRef.current = null;
            replaceBody(draft.defaultBody);
          }}
        />
      )}
    </Card>
  );
}

const makeStyles = createStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  resetButton: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
}));
