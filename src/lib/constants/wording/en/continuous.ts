export const continuous = {
  goToDay: 'Go to a day',
  finer: 'Slide left to go day by day',
  backTo: (day: string): string => `Back to ${day}`,
  stayHere: 'Stay here',
  toWriting: 'Goes to the writing',
  panorama: 'Slide for the rest',
  close: {
    noLine: 'No line',
    envelope: 'Envelope',
    toEnvelope: 'Go to the envelope'
  }
};
