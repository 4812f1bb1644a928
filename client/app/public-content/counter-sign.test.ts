import { renderCounterSign } from './counter-sign';

const BOOKING_URL = 'https://dayline.example/book/juniper-studio';

it("escapes markup in the shop's name", () => {
  const shop = { name: 'Cut & <b>Curl</b>', visibility: 'public' };

  const html = renderCounterSign(shop, BOOKING_URL);

  expect(html).toContain('Cut &amp; &lt;b&gt;Curl&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

it.each([
  ['private', true],
  ['public', false],
])(
  'with visibility %s, mentions an access code: %s',
  (visibility, expected) => {
    const html = renderCounterSign(
      { name: 'Juniper', visibility },
      BOOKING_URL,
    );

    expect(html.includes('access code')).toBe(expected);
  },
);
