import { DUPLICATE } from "@townmend/core";

export const CAPTURE = {
  title: "Capture",
  hint: "Show the problem and a little of its surroundings",
  shutter: "Take photo",
  shutterFailed: "The photo could not be taken. If storage is full, free some space and try again.",
  deniedTitle: "Townmend needs the camera",
  denied:
    "Every report starts with a photo taken on the spot, so the municipality sees what you see. Allow the camera to go on.",
  openSettings: "Open Settings",
  browserSettings:
    "A page cannot open the browser's settings. Select the icon beside the address, allow the camera there, then try again.",
  missingTitle: "No camera is available",
  missing: "Close other apps that use the camera, or open Townmend on a phone.",
};

export const ENHANCE = {
  title: "Enhance",
  step: "Step 1 of 3",
  versions: "Version of the photo",
  original: "Original",
  enhanced: "Enhanced",
  photo: "Your photo",
  failed: "The photo could not be enhanced, so the original will be sent.",
  retake: "Retake",
  next: "Next",
};

export const CATEGORY = {
  title: "Category",
  step: "Step 2 of 3",
  search: "Search categories",
  noMatch: "No category matches",
  noMatchHint: "Try another word, or suggest a new category.",
  suggest: "Suggest a new category",
  suggestHint: "Your report is filed under “Other”, and the municipality sees your suggestion.",
  name: "Name",
  reason: "Reason (optional)",
  useSuggestion: "Use this suggestion",
};

export const REVIEW = {
  title: "Review & Submit",
  step: "Step 3 of 3",
  taken: (moment: string): string => `Taken ${moment}`,
  suggested: (name: string): string => `Other: “${name}”`,
  changeCategory: "Change category",
  changePhoto: "Change photo",
  pickAgain: "This category is not available where the pin is. Pick another.",
  pickCategory: "Pick a category first.",
  note: "Note (optional)",
  notePlaceholder: "Anything that helps to find or mend it",
  whoSees: "Who sees what",
  staffSeeTitle: "The municipality",
  staffSee:
    "Staff see the photo, exact pin, note, time, your display name and device model. They never see your e-mail address.",
  submit: "Submit",
  draftKept: "Nothing was sent, and your draft is kept.",
  duplicateTitle: "Possible duplicate",
  duplicate: `You reported this category within ${DUPLICATE.radiusM} m in the last 24 hours. You can still submit.`,
  nearby: "Already reported near by",
};

export const PIN = {
  title: "Place",
  map: "Map. Select a point to place the pin.",
  locating: "Finding your position…",
  lookingUp: "Looking up the address…",
  goesTo: (municipality: string): string => `Goes to ${municipality}`,
  foundOnSending: "The municipality is found on sending.",
  notCovered: "No municipality here takes reports yet",
  notCoveredHint: "Covered areas are shaded on the map. Move the pin if it is in the wrong place.",
  byHandTitle: "Place the pin yourself",
  locationOff: "Location is off or not allowed. Select the place on the map.",
  noFix: "No position was found. Select the place on the map.",
  useMyPosition: "Use my position",
  findMunicipality: "Find a municipality",
  noMunicipality: "No covered municipality has that name.",
  showMunicipality: "Show on the map",
  placeAtCentre: "Place pin at map centre",
  roughTitle: "The position is rough",
  rough: (accuracy: string): string => `It may be off by ${accuracy}. Please adjust the pin.`,
  sendRough: {
    title: "Is the pin in the right place?",
    text: "The position is rough, so the crew may not find the problem.",
    confirm: "Submit anyway",
    cancel: "Adjust the pin",
  },
  borderTitle: "Close to a border",
  border: (own: string, other: string): string =>
    `The pin is in ${own}, right beside ${other}. Check that it is on the right side.`,
  lateFix: (accuracy: string, away?: string): string =>
    `Your position now is known to ${accuracy}${away ? `, ${away} from the pin` : ""}.`,
  useLateFix: "Move the pin there",
  nudge: "Move pin",
  north: "Move pin north",
  south: "Move pin south",
  east: "Move pin east",
  west: "Move pin west",
};
