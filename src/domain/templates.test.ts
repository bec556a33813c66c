import vectors from '../../test-vectors/messageBodies.json';
import {
  countBytes,
  findTemplateProblem,
  insertPlaceholder,
  renderTemplate,
  type TemplateValues,
} from './templates';

const VALUES: TemplateValues = {
  owner: '박순자',
  parcel: '412-3',
  status: 'started',
  date: 0,
  team: '두레',
};

it.each(vectors.byteCounts)('counts the bytes of $name', ({ body, expected }) => {
  expect(countBytes(body)).toBe(expected);
});

it.each(vectors.renderings)('renders $name', ({ template, values, expected }) => {
  expect(renderTemplate(template, values as TemplateValues)).toBe(expected);
});

it.each(vectors.problems)('validates $name', ({ template, expected }) => {
  expect(findTemplateProblem(template, VALUES)?.code ?? null).toBe(expected);
});

it('refuses a template that exceeds 2,000 bytes only once rendered', () => {
  const values = { ...VALUES, owner: '가'.repeat(5) };

  expect(findTemplateProblem(`${'가'.repeat(995)}{owner}`, values)).toBeNull();
  expect(findTemplateProblem(`${'가'.repeat(996)}{owner}`, values)).toEqual({
    code: 'templateTooLong',
  });
});

it('replaces the selection with a placeholder', () => {
  expect(insertPlaceholder('안녕 고객님', 'owner', { start: 3, end: 5 })).toEqual({
    body: '안녕 {owner}님',
    cursorIndex: 10,
  });
});
