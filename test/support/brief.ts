export const WATER_CUT = {
  id: '00000000000000a1',
  title: 'No water in Vipul Khand tomorrow',
  link: 'https://news.example/water',
  sourceName: 'Awadh Bulletin',
};

export const NEW_BUSES = {
  id: '00000000000000a2',
  title: 'Forty new buses',
  link: 'https://news.example/buses',
  sourceName: 'Gomti Post',
};

/** A response of `POST /brief`. */
export function buildBrief(fields = {}) {
  return {
    id: '6c1d0f0e-5b7a-4c53-8a55-0d3a3f3f0b01',
    text: 'Store water today.',
    generatedAt: new Date().toISOString(),
    opening: { text: 'Store water today.', sourceIds: [WATER_CUT.id] },
    sections: {
      news: [
        { text: 'Taps run dry tomorrow.', sourceIds: [WATER_CUT.id] },
        { text: 'The city gets new buses.', sourceIds: [NEW_BUSES.id] },
      ],
      weather: [{ text: 'Wear a mask.', sourceIds: [] }],
      events: [{ text: 'No events.', sourceIds: [] }],
    },
    headlines: [WATER_CUT, NEW_BUSES],
    regenerationsLeft: 3,
    ...fields,
  };
}
