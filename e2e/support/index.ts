export * from './accessibility';
export * from './contact-sheet';
export * from './faulty-network';
export * from './layout';
export * from './phone';
export * from './settle';
export * from './text';
export * from './web-market';
