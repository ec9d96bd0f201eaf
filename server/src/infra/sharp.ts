import sharp from 'sharp';

// One thread for each image and no cache, so that readers keep their speed and memory.
sharp.concurrency(1);
sharp.cache(false);

export { sharp };
