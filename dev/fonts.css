/* Each family has its file's name, as on a phone. */
@font-face { font-family: 'CommitMono-400Regular'; src: url('/fonts/CommitMono-400Regular.ttf'); }
@font-face { font-family: 'CommitMono-700Regular'; src: url('/fonts/CommitMono-700Regular.ttf'); }
