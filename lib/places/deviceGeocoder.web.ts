export const deviceGeocoder = undefined;
