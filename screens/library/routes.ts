export const libraryScreens = {};

export const libraryModals = {};
