const waitForDelay = async delayMs => {
  if (delayMs > 0) {
    await new Promise(resolve => setTimeout(resolve, delayMs));
  }
};

const waitForever = () => new Promise(() => {});

export { waitForDelay, waitForever };
