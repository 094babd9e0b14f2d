/** A reason that a model cannot be had, worded for the operator. */
export class ModelSetupError extends Error {}
