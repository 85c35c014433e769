import {html} from '../../src/utils/print/html';

test('interpolated text is escaped', () => {
  const name = `<b>"O'Neil" & Sons</b>`;

  expect(html`<p>${name}</p>`.markup).toBe(
    '<p>&lt;b&gt;&quot;O&#39;Neil&quot; &amp; Sons&lt;/b&gt;</p>',
  );
});

test('nested templates are escaped once', () => {
  const items = ['A&B', 'C'].map(name => html`<i>${name}</i>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><i>A&amp;B</i><i>C</i></p>');
});

test('zero is printed and absent values are not', () => {
  expect(html`${0}${null}${undefined}${false}`.markup).toBe('0');
});
