/** Sizes that hosts give a panel. Between them they show each of its arrangements. */
export const PANEL_SIZES = [
  {name: 'Smallest', width: 320, height: 180},
  {name: 'Phone, half', width: 375, height: 300},
  {name: 'Phone, upright', width: 375, height: 560},
  {name: 'Phone, sideways', width: 667, height: 190},
  {name: 'Default window', width: 720, height: 400},
  {name: 'iPad strip', width: 1024, height: 335},
  {name: 'iPad, sideways', width: 1180, height: 760},
  {name: 'iPad, upright', width: 820, height: 1100},
];
