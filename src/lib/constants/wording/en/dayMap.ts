export const dayMap = {
  title: 'Day map',
  empty: 'No locations for this day',
  places: 'Photos with a location',
  photo: (position: number): string => `Photo ${position}`,
  pin: (positions: number[]): string =>
    positions.length === 1
      ? `Pin of photo ${positions[0]}`
      : `Pin of photos ${positions.join(', ')}`,
  wholeDay: 'All pins',
  north: 'N ↑',
  distance: (metres: number): string => (metres < 1000 ? `${metres} m` : `${metres / 1000} km`)
};
