// npm runs this before it packs, and when it installs from a git URL.
require('./ready').build();
