const HIDDEN_AXIS = { tickCount: 0, lineWidth: 0 };

/** Props for `CartesianChart`. Axis labels are drawn outside the canvas, so they follow the phone's text size. */
export const HIDDEN_AXES = { xAxis: HIDDEN_AXIS, yAxis: [HIDDEN_AXIS] };
