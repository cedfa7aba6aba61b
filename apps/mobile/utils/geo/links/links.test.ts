import { expandShortLink, getShortLink, parseMapLink } from '.';

const PIN = '18.486123,-69.931234';
const OTHER = '19.451234,-70.691234';
const EXPECTED_POINT = { lat: expect.closeTo(18.486123, 5), lon: expect.closeTo(-69.931234, 5) };
const PLACE_URL = `https://www.google.com/maps/place/Solar/@${OTHER},17z/data=!4m2!8m2!3d18.486123!4d-69.931234`;
const STOP = '!1m5!1m1!1s0x8e:0xf1!2m2!1d-69.931234!2d18.486123';
const OTHER_STOP = '!1m5!1m1!1s0x8e:0xf2!2m2!1d-70.691234!2d19.451234';

it.each([
  PLACE_URL,
  PLACE_URL.replace('.com', '.com.do'),
  PLACE_URL.replace('.com', '.es'),
  PLACE_URL.replace('.com', '.co.uk'),
  PLACE_URL.replace('https://www.', ''),
  PLACE_URL.replaceAll('!', '%21'),
  PLACE_URL.replace('Solar', 'Ban%ED+100%'),
  PLACE_URL.replace('Solar', 'Calle+18,+69'),
  encodeURIComponent(PLACE_URL),
  `https://consent.google.es/ml?continue=${encodeURIComponent(PLACE_URL)}&gl=ES`,
  `https://www.google.com/url?sa=t&q=${encodeURIComponent(PLACE_URL)}`,
  `https://l.facebook.com/l.php?u=${encodeURIComponent(PLACE_URL)}&h=AT0`,
  `https://consent.google.com/m?continue=${encodeURIComponent(`https://maps.google.com/?q=${encodeURIComponent(PIN)}&ll=${OTHER}`)}`,
  `https://consent.google.com/m?continue=https://www.google.com/maps/search/18.486123,%2B-69.931234?entry%3Dtts&gl=ES`,
  `HTTPS://MAPS.GOOGLE.COM/?Q=${PIN}`,
  `maps.google.com?q=${PIN}`,
  `https://www.google.com:443/maps?hl=es&amp;q=${PIN}`,
  'https://maps.google.com/?q=18.486123%252C-69.931234',
  'https://maps.google.com/?q=18.486123,%20-69.931234',
  'https://maps.google.com/?q=18.486123, -69.931234',
  'https://maps.google.com/?q=18.486123,%E2%88%9269.931234',
  'https://maps.google.com/?q=loc:18.486123+-69.931234',
  'https://maps.google.com/?q=loc:+18.486123,+-69.931234',
  'https://maps.google.com/?q=18.486123N+69.931234W',
  `https://maps.google.com/?q=${PIN}(Lote+19.4512,+-70.6912)`,
  `https://maps.google.com/?q=Solar+14@${PIN}`,
  `https://maps.google.com/?q=Solar+(${PIN})`,
  `https://www.google.com/maps/place/${PIN}`,
  `https://www.google.com/maps/place/18°29'10.043"N+69°55'52.442"W/@${OTHER},17z`,
  'https://www.google.com/maps/place/18%C2%B029%2710.043%22N%2069%C2%B055%2752.442%22W',
  'https://www.google.com/maps/place/18%B029%2710.043%22N+69%B055%2752.442%22W',
  `https://www.google.com/maps/search/?api=1&query=${PIN}&query_place_id=ChIJ`,
  `https://www.google.com/maps/dir//${PIN}`,
  `https://www.google.com/maps/dir/Current+Location/${PIN}/`,
  `https://www.google.com/maps/dir/${OTHER}/Moca/${PIN}/data=!4m2!4m1!3e0`,
  `https://www.google.com/maps/dir/Moca/Solar/@${OTHER},9z/data=!4m13!4m12${OTHER_STOP}${STOP}!3e0`,
  `https://www.google.com/maps/dir/${OTHER}/Solar/data=!4m9!4m8!1m1!4e1${STOP}`,
  `https://maps.google.com/maps?daddr=${PIN}&saddr=${OTHER}`,
  `https://maps.google.com/maps?saddr=Moca&daddr=${OTHER}+to:${PIN}`,
  `https://earth.google.com/web/search/${PIN}/@${OTHER},61a,310d`,
  `comgooglemaps://?q=${PIN}&center=${OTHER}`,
  `google.navigation:q=${PIN}`,
  `http://maps.apple.com/?q=${PIN}&sll=${OTHER}`,
  `https://maps.apple.com/?address=Calle%2018&ll=${PIN}`,
  `https://maps.apple.com/?saddr=${OTHER}&daddr=${PIN}`,
  `https://maps.apple.com/directions?source=${OTHER}&destination=${PIN}`,
  `https://maps.apple.com/place?name=Solar&coordinate=${encodeURIComponent(PIN)}`,
  `https://maps.apple.com/?q=18+69&ll=${PIN}`,
  `ver...www.google.com/maps?q=${PIN}`,
  `maps://?ll=${PIN}&q=Marcador`,
  `https://ul.waze.com/ul?ll=${encodeURIComponent(PIN)}&navigate=yes`,
  `waze://?ll=${PIN}`,
  `https://www.waze.com/live-map/directions?from=ll.${OTHER}&to=ll.${PIN}`,
  `https://www.waze.com/live-map/directions?latlng=${PIN}`,
  'https://osm.org/?mlon=-69.931234&mlat=18.486123',
  `https://www.openstreetmap.org/search?query=${PIN}#map=12/19.4512/-70.6912`,
  `https://www.openstreetmap.org/directions?route=${OTHER}%3B${PIN}`,
  'https://bing.com/maps/default.aspx?sp=Point.18.486123_-69.931234_Lote_18&cp=19.4512%7E-70.6912',
  'https://www.bing.com/maps?rtp=pos.19.451234_-70.691234~pos.18.486123_-69.931234_Solar',
  `https://share.here.com/l/${PIN},Solar%2014`,
  `https://share.here.com/r/${OTHER},Moca/${PIN},Solar`,
  `https://wego.here.com/directions/drive/Moca:${OTHER}/Solar:${PIN}?map=${OTHER},9`,
  `GEO:${PIN},35;crs=wgs84;u=10`,
  `geo:${PIN}?z=17`,
  `geo:${OTHER}?q=${encodeURIComponent(PIN)}`,
  'geo: 18.486123, -69.931234',
  `Ubicación:https://maps.google.com/?q=${PIN}.`,
  `¿Es este? "https://maps.google.com/?q=${PIN}"!`,
  `<https://maps.google.com/?q=${PIN}>`,
  `_https://maps.google.com/?q=${PIN}_`,
  `[mapa](https://maps.google.com/?q=${PIN})`,
  `https://maps.google.com/?q=${PIN}📍 llama al 809-555-1869`,
  `Fotos: https://inmuebles.example/18,https://maps.google.com/?q=${PIN}`,
  `https://maps.google.com/?q=${PIN} https://waze.com/ul?ll=${PIN}`,
  `${PIN} https://maps.google.com/?q=${PIN}`,
  `${PIN} https://www.google.com/maps/place/Solar`,
  `ｈｔｔｐｓ：／／ｍａｐｓ．ｇｏｏｇｌｅ．ｃｏｍ／？ｑ＝${PIN}`,
])('reads the pin of %s', (text) => {
  expect(parseMapLink(text)).toMatchObject({ value: { ...EXPECTED_POINT, approximation: null } });
});

it.each([
  'https://plus.codes/77FF2VX3%2B7Q',
  'plus.codes/77ff2vx3+7q',
  'https://plus.codes/2VX3+7Q,Cotu%C3%AD',
  'https://www.google.com/maps/place/2VX3%2B7Q+Cotu%C3%AD/@19.04,-70.14,17z',
  'https://maps.google.com/?q=77FF2VX3+7Q',
  'https://www.google.com/maps/search/?api=1&query=77FF2VX3%2B7Q',
])('reads the plus code of %s', (text) => {
  expect(parseMapLink(text)).toMatchObject({
    value: { lat: expect.closeTo(19.048188, 5), approximation: null },
  });
});

it.each([
  `https://www.google.com/maps/@${PIN},3a,75y,90t/data=!3m1!1e3`,
  `https://www.google.com/maps/place/Moca/@${PIN},13z`,
  `https://www.google.com/maps/place/Solar/@${PIN},17z/data=!1m5!3m4!1s0x1!8m2!3d19.451234!4d-70.691234!3m1!1s0x2`,
  `https://www.google.com/maps/search/solares/@${PIN},15z`,
  `https://www.google.com/maps/@?api=1&map_action=map&center=${PIN}`,
  `https://maps.google.com/?q=Colmado&ll=${PIN}`,
  '<iframe src="https://www.google.com/maps/embed?pb=!1m3!1d3784.2!2d-69.931234!3d18.486123!2m3" width="600">',
  `https://maps.apple.com/?ll=${PIN}`,
  `https://maps.apple.com/?q=Colmado&sll=${PIN}`,
  `https://maps.apple.com/frame?center=${PIN}`,
  `https://waze.com/ul?q=Colmado&ll=${PIN}`,
  'https://www.openstreetmap.org/way/1869#map=18.5/18.486123/-69.931234&layers=C',
  'https://www.bing.com/maps?cp=18.486123%7E-69.931234',
  `https://wego.here.com/?map=${PIN},17,satellite`,
  `geo:${PIN}?q=Colmado`,
])('marks %s as a viewport', (text) => {
  expect(parseMapLink(text)).toMatchObject({
    value: { ...EXPECTED_POINT, approximation: 'viewport' },
  });
});

it('marks an OpenStreetMap short code without a marker as a viewport', () => {
  expect(parseMapLink('https://osm.org/go/YeelJzgvn-')).toMatchObject({
    value: { approximation: 'viewport' },
  });
});

it.each([
  'https://maps.google.com/?q=18.48,-69.93',
  'https://maps.google.com/?q=18.486123,-69.9…',
  'https://waze.com/ul/hd7qjc6',
  `geo:${PIN};u=500`,
])('marks %s as low precision', (text) => {
  expect(parseMapLink(text)).toMatchObject({ value: { approximation: 'low_precision' } });
});

it.each([
  ['', 'missing_link'],
  ['mañana te mando la ubicación', 'missing_link'],
  [`https://inmuebles.example/?q=${PIN}`, 'unknown_site'],
  [`https://google.com.inmuebles.example/maps?q=${PIN}`, 'unknown_site'],
  [`https://maps.google.com@inmuebles.example/?q=${PIN}`, 'unknown_site'],
  ['https://goo.gl/forms/abc', 'unknown_site'],
  ['https://www.google.com/maps', 'name_only'],
  ['https://maps.google.com/?cid=1848612369931234', 'name_only'],
  ['https://maps.google.com/?q=Calle+18,+69', 'name_only'],
  ['https://maps.google.com/?q=Calle+2345+67+Moca', 'name_only'],
  ['https://www.google.com/maps/place/2VX3%2B7Q+Macondo/data=!4m2', 'name_only'],
  ['https://waze.com/ul?q=Moca', 'name_only'],
  ['https://www.waze.com/live-map/directions?to=place.w.1869', 'name_only'],
  ['https://www.openstreetmap.org/node/1869', 'name_only'],
  ['geo:0,0?q=Moca', 'name_only'],
  [`https://www.google.com/maps/dir/${PIN}/Moca/@${OTHER},9z`, 'route_without_destination'],
  [`https://www.google.com/maps/dir/${PIN}//@${PIN},17z`, 'route_without_destination'],
  [`https://www.google.com/maps/dir/${PIN}/`, 'route_without_destination'],
  [
    `https://www.google.com/maps/dir/Solar/Moca/data=!4m8!4m7${STOP}!1m0`,
    'route_without_destination',
  ],
  [
    `https://www.google.com/maps/dir/?api=1&origin=${PIN}&destination=Moca`,
    'route_without_destination',
  ],
  [`https://maps.apple.com/?saddr=${PIN}&daddr=Moca`, 'route_without_destination'],
  [
    `https://www.waze.com/live-map/directions?from=ll.${PIN}&to=place.w.1869`,
    'route_without_destination',
  ],
  [
    `https://www.openstreetmap.org/directions?route=${PIN};#map=17/18.4861/-69.9312`,
    'route_without_destination',
  ],
  ['https://www.bing.com/maps?rtp=pos.18.486123_-69.931234~adr.Moca', 'route_without_destination'],
  [`https://wego.here.com/directions/drive/Solar:${PIN}/`, 'route_without_destination'],
  [`https://maps.google.com/?q=${PIN} https://maps.google.com/?q=${OTHER}`, 'multiple_links'],
  [`https://maps.google.com/?q=${PIN} https://maps.app.goo.gl/abc`, 'multiple_links'],
  ['https://maps.app.goo.gl/abc https://maps.app.goo.gl/def', 'multiple_links'],
  [`${OTHER} https://maps.google.com/?q=${PIN}`, 'multiple_points'],
  [
    'https://www.bing.com/maps?sp=point.18.486123_-69.931234~point.19.451234_-70.691234',
    'multiple_points',
  ],
  [`geo:${PIN};crs=nad27`, 'unsupported_datum'],
  [
    `https://www.google.com/maps/place/Miami/@${PIN},5z/data=!3d25.793412!4d-80.241577`,
    'outside_country',
  ],
  [`https://maps.google.com/?q=25.79,-80.24&ll=${PIN}`, 'outside_country'],
  ['https://maps.google.com/?q=-18.486123,-69.931234', 'wrong_hemisphere'],
])('refuses %j as %s', (text, cause) => {
  expect(parseMapLink(text)).toMatchObject({ ok: false, cause });
});

describe('short links', () => {
  it.each([
    ['Mira: https://maps.app.goo.gl/aB3?g_st=iw, gracias', 'https://maps.app.goo.gl/aB3?g_st=iw'],
    ['(maps.app.goo.gl/aB3).', 'https://maps.app.goo.gl/aB3'],
    ['https://maps.app.goo.gl/aB3,llámame', 'https://maps.app.goo.gl/aB3'],
    ['http://GOO.GL/maps/aB3', 'https://goo.gl/maps/aB3'],
    ['_https://maps.apple/p/aB3_', 'https://maps.apple/p/aB3'],
    ['https://maps.apple/p/aB3_', 'https://maps.apple/p/aB3_'],
    ['https://share.google/aB3 https://share.google/aB3', 'https://share.google/aB3'],
  ])('extracts the address from %j', (text, expectedUrl) => {
    expect(parseMapLink(text)).toMatchObject({ error: 'redirect_required' });
    expect(getShortLink(text)).toBe(expectedUrl);
  });

  it('reads the target', () => {
    expect(expandShortLink('https://maps.app.goo.gl/aB3', PLACE_URL)).toMatchObject({
      value: EXPECTED_POINT,
    });
  });

  it('refuses a target that contradicts the message', () => {
    expect(expandShortLink(`${OTHER} https://maps.app.goo.gl/aB3`, PLACE_URL)).toMatchObject({
      cause: 'multiple_points',
    });
  });

  it('does not follow a target that is another short link', () => {
    expect(expandShortLink('https://goo.gl/maps/aB3', 'https://maps.app.goo.gl/aB3')).toMatchObject(
      { error: 'no_coordinates' },
    );
  });
});
