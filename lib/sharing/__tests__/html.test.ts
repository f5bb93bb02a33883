import { html } from '../html';

describe('html', () => {
  it('escapes an interpolated string', () => {
    expect(html`${`<a href="x">Tom & Jo's</a>`}`.markup).toBe(
      '&lt;a href=&quot;x&quot;&gt;Tom &amp; Jo&#39;s&lt;/a&gt;',
    );
  });

  it('inserts nested markup without escaping it again', () => {
    expect(html`${[html`<b>${'&'}</b>`, html`<i>${0}</i>`]}`.markup).toBe('<b>&amp;</b><i>0</i>');
  });

  it('inserts nothing for false and null', () => {
    expect(html`a${false}${null}b`.markup).toBe('ab');
  });

  it('replaces control characters and unpaired surrogates, and keeps emoji', () => {
    expect(html`${'a\u000Bb\uD83Dc😌'}`.markup).toBe('a b c😌');
  });
});
