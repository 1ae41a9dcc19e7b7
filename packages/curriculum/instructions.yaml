# Instructions that any topic can name. A topic file can define more of its own.
choose-answer: Tocca la risposta giusta.
choose-word: Tocca la parola giusta.
choose-sentence: Tocca la frase giusta.
true-false: È vero o falso?
gap-word: Metti la parola giusta nello spazio.
gap-words: Metti le parole giuste negli spazi.
gap-letter: Metti la lettera giusta nello spazio.
gap-letters: Metti le lettere giuste nello spazio.
gap-mark: Metti il segno giusto nello spazio.
sort-words: Metti ogni parola nel suo gruppo.
sort-letters: Metti ogni lettera nel suo gruppo.
sort-sentences: Metti ogni frase nel suo gruppo.
sort-cards: Metti ogni carta nel suo gruppo.
order-syllables: Metti in ordine le sillabe.
tap-animal: Tocca il nome dell'animale.
