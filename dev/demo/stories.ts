interface Story {
  notes: string[];
  resolution: string;
}

/** What demo citizens write about each category, and what staff answer once it is mended. */
export const STORIES: Record<string, Story> = {
  Pothole: {
    notes: ["Deep enough to throw a cyclist.", "It has doubled in size since the frost."],
    resolution: "Filled and rolled this morning.",
  },
  "Damaged pavement": {
    notes: ["Two slabs rock when you step on them.", "A wheelchair cannot get past."],
    resolution: "The slabs have been relaid.",
  },
  "Street light": {
    notes: ["Dark for a week now.", "The glass is hanging loose."],
    resolution: "Lamp replaced and tested.",
  },
  Litter: {
    notes: ["The bin has not been emptied since market day.", "Blowing into the gardens."],
    resolution: "Bin emptied and the area swept.",
  },
  "Dumped waste": {
    notes: ["A mattress and three bags.", "Left here overnight."],
    resolution: "Collected by the waste crew.",
  },
  Graffiti: {
    notes: ["On the wall facing the school.", "New since the weekend."],
    resolution: "The wall has been cleaned.",
  },
  "Traffic signal": {
    notes: ["Stuck on amber.", "Knocked sideways by a lorry."],
    resolution: "Signal straightened and reset.",
  },
  "Road sign": {
    notes: ["Leaning over the pavement.", "Drivers cannot see it any more."],
    resolution: "A new post is in.",
  },
  "Drain or flooding": {
    notes: ["The crossing floods whenever it rains.", "Blocked with leaves."],
    resolution: "Drain cleared and jetted.",
  },
  "Trees and parks": {
    notes: ["Came down in the storm.", "It blocks half the road."],
    resolution: "Cut up and taken away.",
  },
  "Abandoned vehicle": {
    notes: ["On bricks for over a month.", "No number plates."],
    resolution: "The vehicle has been removed.",
  },
  Other: { notes: ["The seat has split in two."], resolution: "New slats fitted." },
};
