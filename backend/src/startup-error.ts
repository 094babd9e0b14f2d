/** Something that the operator must put right. Its message is printed as it is, with no stack. */
export class StartupError extends Error {}
