import { expect, it } from 'vitest';
import { html } from './html';

it('escapes an interpolated string', () => {
  expect(html`<p>${'<b>&"'}</p>`.markup).toBe('<p>&#60;b&#62;&#38;&#34;</p>');
});

it('inserts nested markup unchanged', () => {
  expect(html`<p>${[html`<b>1</b>`, false, 0]}</p>`.markup).toBe('<p><b>1</b>0</p>');
});
