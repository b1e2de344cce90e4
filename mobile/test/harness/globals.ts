// React captures a stack trace for every element that it creates, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// React reads the time for every component that it renders, and the preset's mock would record each call.
performance.now = Date.now;
