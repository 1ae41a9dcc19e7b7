title: Il verbo avere
order: 7
picture: wrapped-gift
rule: Il verbo avere dice che cosa possiedi o che cosa senti. Io ho, tu hai, lui o lei ha, noi abbiamo, voi avete, loro hanno. «Ho», «hai», «ha» e «hanno» cominciano con l'H.
example: Io ho una palla. Tu hai fame. Loro hanno sonno.
instructions:
  choose-person: Tocca la persona che va con il verbo.
hints:
  who: Guarda di chi parla la frase. Il verbo avere cambia con la persona.
  ho: "«Io» va con «ho». Persona e verbo devono andare d'accordo."
  hai: "«Tu» va con «hai». Persona e verbo devono andare d'accordo."
  ha: '«Lui», «lei» o una cosa sola vanno con «ha». Di chi parla la frase?'
  plural-forms: Confronta la fine del verbo con «noi andiamo», «voi vedete», «loro fanno».
  two-people: Qui le persone sono due. Insieme sono «noi», «voi» o «loro»?
  meaning: "«Essere» dice chi, come, dove. «Avere» dice l'età e che cosa si possiede o si sente."
  essere-means: Il verbo essere dice chi è, com'è o dov'è qualcuno o qualcosa.
  avere-means: Il verbo avere dice che cosa qualcuno possiede o sente, come fame o sete.
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-word
      picture: kite
      prompt: Io ___ un aquilone.
      say: Io ___ un aquilone.
      options: [ho, hai, ha]
      answer: ho
      hint: who
      wrongHints: { hai: hai, ha: ha }
      explanation: 'Con «io» si dice «ho»: io ho un aquilone.'
    - id: 102
      type: gapDrag
      instruction: gap-word
      picture: cat
      prompt: Tu ___ un gatto.
      say: Tu ___ un gatto.
      options: [hai, ho, ha]
      answer: hai
      hint: who
      wrongHints: { ho: ho, ha: ha }
      explanation: 'Con «tu» si dice «hai»: tu hai un gatto.'
    - id: 103
      type: gapDrag
      instruction: gap-word
      picture: glasses
      prompt: Lei ___ gli occhiali.
      say: Lei ___ gli occhiali.
      options: [ha, ho, hai]
      answer: ha
      hint: who
      wrongHints: { ho: ho, hai: hai }
      explanation: 'Con «lei» si dice «ha»: lei ha gli occhiali.'
    - id: 104
      type: choice
      instruction: choose-person
      prompt: '___ ho due fratelli.'
      options: [Lei, Tu, Io]
      answer: Io
      hint: who
      wrongHints: { Tu: hai, Lei: ha }
      explanation: '«Ho» va con «io»: io ho due fratelli.'
    - id: 105
      type: gapDrag
      instruction: gap-word
      picture: umbrella
      prompt: Lui ___ un ombrello.
      say: Lui ___ un ombrello.
      options: [ha, ho, hai]
      answer: ha
      hint: who
      wrongHints: { hai: hai, ho: ho }
      explanation: 'Con «lui» si dice «ha»: lui ha un ombrello.'
    - id: 106
      type: gapDrag
      instruction: gap-word
      picture: pencil
      prompt: Tu ___ una matita?
      say: Tu ___ una matita?
      options: [ha, hai, ho]
      answer: hai
      hint: who
      wrongHints: { ha: ha, ho: ho }
      explanation: 'Con «tu» si dice «hai», anche nelle domande: tu hai una matita?'
    - id: 107
      type: choice
      instruction: choose-person
      picture: running-shoe x2
      prompt: '___ hai le scarpe nuove.'
      say: '___ hai le scarpe nuove.'
      options: [Lui, Tu, Io]
      answer: Tu
      hint: who
      wrongHints: { Io: ho, Lui: ha }
      explanation: '«Hai» va con «tu»: tu hai le scarpe nuove.'
    - id: 108
      type: gapDrag
      instruction: gap-word
      prompt: Io ___ sette anni.
      options: [hai, ho, ha]
      answer: ho
      hint: who
      wrongHints: { ha: ha, hai: hai }
      explanation: 'Con «io» si dice «ho»: io ho sette anni.'
    - id: 109
      type: gapDrag
      instruction: gap-word
      picture: bone
      prompt: Il cane ___ un osso.
      say: Il cane ___ un osso.
      options: [hai, ha, ho]
      answer: ha
      hint: who
      wrongHints: { ho: ho, hai: hai }
      explanation: 'Il cane è uno solo, come «lui»: il cane ha un osso.'
    - id: 110
      type: choice
      instruction: choose-person
      picture: drum
      prompt: '___ ha un tamburo.'
      say: '___ ha un tamburo.'
      options: [Io, Lui, Tu]
      answer: Lui
      hint: who
      wrongHints: { Io: ho, Tu: hai }
      explanation: '«Ha» va con «lui»: lui ha un tamburo.'
    - id: 111
      type: gapDrag
      instruction: gap-word
      picture: backpack
      prompt: Oggi io ___ lo zaino.
      say: Oggi io ___ lo zaino.
      options: [ho, ha, hai]
      answer: ho
      hint: who
      wrongHints: { hai: hai, ha: ha }
      explanation: 'Con «io» si dice «ho»: io ho lo zaino.'
    - id: 112
      type: gapDrag
      instruction: gap-word
      prompt: Quante figurine ___ tu?
      options: [hai, ha, ho]
      answer: hai
      hint: who
      wrongHints: { ho: ho, ha: ha }
      explanation: '«Tu» è alla fine della domanda, e con «tu» si dice «hai».'
  2:
    - id: 201
      type: gapDrag
      instruction: gap-word
      prompt: Noi ___ fame.
      options: [abbiamo, hanno, avete]
      answer: abbiamo
      hint: who
      wrongHints: { avete: plural-forms, hanno: plural-forms }
      explanation: Con «noi» si dice «abbiamo». «Abbiamo fame» dice che cosa sentiamo.
    - id: 202
      type: gapDrag
      instruction: gap-word
      prompt: Voi ___ un bel giardino.
      options: [abbiamo, hai, avete]
      answer: avete
      hint: who
      wrongHints: { abbiamo: plural-forms, hai: hai }
      explanation: 'Con «voi» si dice «avete»: voi avete un bel giardino.'
    - id: 203
      type: gapDrag
      instruction: gap-word
      prompt: Loro ___ sonno.
      options: [avete, hanno, ha]
      answer: hanno
      hint: who
      wrongHints: { avete: plural-forms, ha: ha }
      explanation: Con «loro» si dice «hanno». «Hanno sonno» dice che cosa sentono.
    - id: 204
      type: choice
      instruction: choose-person
      picture: tent
      prompt: '___ abbiamo una tenda.'
      say: '___ abbiamo una tenda.'
      options: [Loro, Noi, Io, Voi]
      answer: Noi
      hint: who
      wrongHints: { Voi: plural-forms, Loro: plural-forms, Io: ho }
      explanation: '«Abbiamo» va con «noi»: noi abbiamo una tenda.'
    - id: 205
      type: gapDrag
      instruction: gap-word
      prompt: Io ___ molta sete.
      options: [hai, ho, ha, abbiamo]
      answer: ho
      hint: who
      wrongHints: { ha: ha, hai: hai, abbiamo: plural-forms }
      explanation: Con «io» si dice «ho». «Ho sete» dice che cosa sento.
    - id: 206
      type: gapDrag
      instruction: gap-word
      picture: bird x3
      prompt: Gli uccelli ___ le ali.
      say: Gli uccelli ___ le ali.
      options: [ha, hanno, avete]
      answer: hanno
      hint: who
      wrongHints: { ha: ha, avete: plural-forms }
      explanation: 'Gli uccelli sono tanti, come «loro»: gli uccelli hanno le ali.'
    - id: 207
      type: choice
      instruction: choose-person
      prompt: '___ avete caldo?'
      options: [Loro, Tu, Voi, Noi]
      answer: Voi
      hint: who
      wrongHints: { Noi: plural-forms, Tu: hai, Loro: plural-forms }
      explanation: '«Avete» va con «voi»: voi avete caldo?'
    - id: 208
      type: gapDrag
      instruction: gap-word
      prompt: Io e Omar ___ un'idea.
      options: [ha, ho, hanno, abbiamo]
      answer: abbiamo
      hint: who
      wrongHints: { ho: two-people, hanno: plural-forms, ha: two-people }
      explanation: "«Io e Omar» vuol dire «noi»: noi abbiamo un'idea."
    - id: 209
      type: gapDrag
      instruction: gap-word
      picture: baby-chick
      prompt: Il pulcino ___ freddo.
      say: Il pulcino ___ freddo.
      options: [ha, hanno, hai]
      answer: ha
      hint: who
      wrongHints: { hanno: plural-forms, hai: hai }
      explanation: 'Il pulcino è uno solo, come «lui»: il pulcino ha freddo.'
    - id: 210
      type: choice
      instruction: choose-person
      prompt: '___ hanno fretta.'
      options: [Lei, Noi, Voi, Loro]
      answer: Loro
      hint: who
      wrongHints: { Lei: ha, Voi: plural-forms, Noi: plural-forms }
      explanation: '«Hanno» va con «loro»: loro hanno fretta.'
    - id: 211
      type: gapDrag
      instruction: gap-word
      prompt: Tu e Lia ___ ragione.
      options: [avete, abbiamo, hai]
      answer: avete
      hint: who
      wrongHints: { hai: two-people, abbiamo: plural-forms }
      explanation: '«Tu e Lia» vuol dire «voi»: voi avete ragione.'
    - id: 212
      type: gapDrag
      instruction: gap-word
      prompt: Tu ___ voglia di giocare?
      options: [ha, ho, hai, avete]
      answer: hai
      hint: who
      wrongHints: { avete: plural-forms, ha: ha, ho: ho }
      explanation: 'Con «tu» si dice «hai»: tu hai voglia di giocare?'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      picture: guitar
      prompt: Marta ___ una chitarra.
      say: Marta ___ una chitarra.
      options: [ha, è]
      answer: ha
      hint: meaning
      wrongHints: { è: essere-means }
      explanation: 'Marta possiede una chitarra: serve «ha», del verbo avere.'
    - id: 302
      type: gapDrag
      instruction: gap-word
      picture: lion
      prompt: Il leone ___ forte.
      say: Il leone ___ forte.
      options: [ha, è]
      answer: è
      hint: meaning
      wrongHints: { ha: avere-means }
      explanation: "La frase dice com'è il leone: serve «è», del verbo essere."
    - id: 303
      type: sort
      instruction: sort-sentences
      prompt: Essere o avere?
      groups: [Essere, Avere]
      options: [Tu sei felice., Io sono qui., Io ho un cane., Tu hai sete.]
      answer: [Io sono qui., Tu sei felice.]
      hint: meaning
      wrongHints:
        {
          Io sono qui.: essere-means,
          Tu sei felice.: essere-means,
          Io ho un cane.: avere-means,
          Tu hai sete.: avere-means,
        }
      explanation: '«Sono» e «sei» sono del verbo essere. «Ho» e «hai» sono del verbo avere.'
    - id: 304
      type: gapDrag
      instruction: gap-word
      prompt: Stasera io ___ sonno.
      options: [sono, ho]
      answer: ho
      hint: meaning
      wrongHints: { sono: essere-means }
      explanation: 'La frase dice che cosa sento: serve «ho», del verbo avere.'
    - id: 305
      type: gapDrag
      instruction: gap-word
      picture: books
      prompt: Noi ___ in biblioteca.
      say: Noi ___ in biblioteca.
      options: [abbiamo, siamo]
      answer: siamo
      hint: meaning
      wrongHints: { abbiamo: avere-means }
      explanation: 'La frase dice dove siamo noi: serve il verbo essere.'
    - id: 306
      type: sort
      instruction: sort-sentences
      prompt: Essere o avere?
      groups: [Essere, Avere]
      options: [Voi avete fame., Lei ha un libro., Voi siete amici., Noi abbiamo caldo.]
      answer: [Voi siete amici.]
      hint: meaning
      wrongHints:
        {
          Voi siete amici.: essere-means,
          Voi avete fame.: avere-means,
          Lei ha un libro.: avere-means,
          Noi abbiamo caldo.: avere-means,
        }
      explanation: '«Siete» è del verbo essere. «Avete», «ha» e «abbiamo» sono del verbo avere.'
    - id: 307
      type: gapDrag
      instruction: gap-word
      picture: rabbit x2
      prompt: I conigli ___ la coda.
      say: I conigli ___ la coda.
      options: [sono, hanno]
      answer: hanno
      hint: meaning
      wrongHints: { sono: essere-means }
      explanation: 'I conigli possiedono la coda: serve «hanno», del verbo avere.'
    - id: 308
      type: gapDrag
      instruction: gap-word
      prompt: Tu ___ molto gentile.
      options: [hai, sei]
      answer: sei
      hint: meaning
      wrongHints: { hai: avere-means }
      explanation: 'La frase dice come sei tu: serve il verbo essere.'
    - id: 309
      type: gapDrag
      instruction: gap-word
      prompt: Mio cugino ___ otto anni.
      options: [è, ha]
      answer: ha
      hint: meaning
      wrongHints: { è: essere-means }
      explanation: "Per dire l'età si usa il verbo avere: mio cugino ha otto anni."
    - id: 310
      type: sort
      instruction: sort-sentences
      prompt: Essere o avere?
      groups: [Essere, Avere]
      options: [Noi siamo pronti., Loro sono a casa., Loro hanno freddo., Il mare è calmo.]
      answer: [Loro sono a casa., Il mare è calmo., Noi siamo pronti.]
      hint: meaning
      wrongHints:
        {
          Loro sono a casa.: essere-means,
          Il mare è calmo.: essere-means,
          Noi siamo pronti.: essere-means,
          Loro hanno freddo.: avere-means,
        }
      explanation: '«Sono», «è» e «siamo» sono del verbo essere. «Hanno» è del verbo avere.'
    - id: 311
      type: gapDrag
      instruction: gap-words
      prompt: Leo ___ stanco e ___ fame.
      options: [è, ha]
      answer: [è, ha]
      hint: meaning
      explanation: "«È stanco» dice com'è Leo. «Ha fame» dice che cosa sente."
    - id: 312
      type: gapDrag
      instruction: gap-word
      prompt: Voi ___ la tosse?
      options: [avete, siete]
      answer: avete
      hint: meaning
      wrongHints: { siete: essere-means }
      explanation: 'La frase chiede che cosa sentite. Serve il verbo avere: voi avete la tosse?'
