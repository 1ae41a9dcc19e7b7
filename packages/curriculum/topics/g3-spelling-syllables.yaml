title: Dividere in sillabe
order: 13
picture: scissors
restsOn: [g1-syllables, g2-doubles]
rule: Le doppie e CQ si dividono; L, M, N, R si staccano dalla consonante che segue. GN, GL, CH e la S con un'altra consonante restano uniti. A, E, O vicine si separano.
instructions:
  split-word: Componi la parola con le sillabe giuste.
hints:
  doubles: "Le doppie e CQ si dividono: una lettera resta prima, l'altra va nella sillaba dopo."
  lmnr: L, M, N, R chiudono la sillaba quando dopo c'è un'altra consonante.
  s-group: La S va insieme alla consonante che la segue, se non è una doppia.
  together: 'Gruppi come GN, GL, SC, CH, TR e BR non si dividono: cominciano la sillaba.'
  word-start: Le consonanti vicine restano unite solo se possono cominciare una parola.
  next-vowel: Una consonante sta nella stessa sillaba della vocale che viene subito dopo.
  vowels-apart: Le vocali A, E, O, quando sono vicine, stanno in sillabe diverse.
  vowels-together: I e U restano con la vocale vicina, se le dici con un solo colpo di voce.
  can-start: 'Le consonanti vicine possono iniziare una parola? Allora iniziano insieme la sillaba.'
  two-vowels: 'Due vocali vicine di solito restano unite se una è I o U. Altrimenti si separano.'
  apart-then-consonants: 'A, E, O vicine si separano. Qui le consonanti vanno con la vocale che le segue.'
  split-and-join: 'Doppie e CQ si dividono. Due vocali dette con un solo colpo di voce restano unite.'
  doubles-only: "Le doppie si dividono: una lettera resta prima, l'altra va nella sillaba dopo."
  doubles-and-vowels: 'Le doppie si dividono. Due vocali dette con un solo colpo di voce restano unite.'
lessons:
  1:
    schema:
      - picture: clapping-hands
        term: Una sillaba, un battito
        test: 'Batti le mani: ogni sillaba ha una vocale.'
        example: c<a>-r<o>-t<a>
      - picture: cherries
        term: Le doppie si dividono
        test: Due consonanti uguali? Taglia in mezzo.
        example: ga<t>-<t>o
      - picture: scissors
        term: L, M, N, R si staccano
        test: Dopo c'è un'altra consonante? Taglia in mezzo.
        example: a<l>-<t>o, ca<m>-<p>o, po<n>-<t>e, o<r>-<t>o
    steps:
      - lapis: Divido «panda». Cerco due consonanti vicine.
        show: pa<nd>a
        picture: panda
        silent: yes
      - lapis: Nessuna parola comincia con ND. Allora taglio in mezzo.
        show: pa<n>-<d>a
        picture: panda
        silent: yes
      - lapis: 'Batto le mani due volte: ecco le sillabe.'
        show: <pan>-<da>
        picture: panda
    practice:
      lapis: 'Ora tu. Le due T si dividono: tocca «let», poi «to».'
      type: syllable
      prompt: letto
      options: [tto, let, le, to]
      answer: [let, to]
      explanation: '«Letto» si divide let-to: le due T si separano.'
      silentOptions: yes
      picture: bed
      say: Letto.
  2:
    schema:
      - picture: snake
        term: S con una consonante
        test: La S non è doppia? Va con la consonante che segue.
        example: pa-<st>a, ve-<sp>a
      - picture: link
        term: GN, GL, SC, CH
        test: Fanno un suono solo? Restano unite.
        example: ra-<gn>o, a-<gl>io, a-<sc>ia, o-<ch>e
      - picture: locomotive
        term: TR, BR e simili
        test: Possono cominciare una parola? Restano unite.
        example: me-<tr>o, li-<br>o
    steps:
      - lapis: Divido «cesto». Cerco due consonanti vicine.
        show: ce<st>o
        picture: basket
        silent: yes
      - lapis: 'Una parola può cominciare con ST? Sì: «stella».'
        show: "ce<st>o\n<st>ella"
        picture: basket
        silent: yes
      - lapis: Allora ST resta unito. Taglio prima della S.
        show: ce-<st>o
        picture: basket
    practice:
      lapis: 'Ora tu. GN resta unito: tocca «le», poi «gno».'
      type: syllable
      prompt: legno
      options: [no, gno, leg, le]
      answer: [le, gno]
      explanation: '«Legno» si divide le-gno: il gruppo GN resta unito.'
      silentOptions: yes
      picture: wood
      say: Legno.
  3:
    schema:
      - picture: scissors
        term: A, E, O vicine
        test: 'Sono due colpi di voce: taglia in mezzo.'
        example: b<o>-<a>, i-d<e>-<a>
      - picture: link
        term: I o U con un'altra vocale
        test: Le dici con un solo colpo di voce? Restano unite.
        example: p<ia>-no, f<uo>-co, <au>-la
      - picture: droplet
        term: CQ
        test: 'Fai come con le doppie: taglia tra C e Q.'
        example: na<c>-<q>ue
    steps:
      - lapis: Divido «oceano». Cerco due vocali vicine.
        show: oc<ea>no
        picture: water-wave
        silent: yes
      - lapis: La E e la A sono due colpi di voce. Taglio in mezzo.
        show: o-c<e>-<a>-no
        picture: water-wave
      - lapis: In «fiume» la I e la U sono un colpo solo. Restano unite.
        show: "o-ce-a-no\nf<iu>-me"
        picture: water-wave
        aloud: Fiu-me.
    practice:
      lapis: 'Ora tu. La U e la O sono un colpo solo: tocca «ruo», poi «ta».'
      type: syllable
      prompt: ruota
      options: [o, ta, ru, ruo]
      answer: [ruo, ta]
      explanation: '«Ruota» si divide ruo-ta: la U e la O restano nella stessa sillaba.'
      silentOptions: yes
      picture: wheel
      say: Ruota.
levels:
  1:
    - id: 101
      type: syllable
      instruction: split-word
      picture: soccer-ball
      prompt: palla
      say: Palla.
      options: [pal, pa, la, lla]
      answer: [pal, la]
      silentOptions: yes
      hint: word-start
      wrongHints: { pa: doubles-only, lla: doubles-only }
      clue: «Collo» si divide col-lo. Ora prova con «palla».
      clueMarks: [pa<ll>a]
      explanation: '«Palla» si divide pal-la: le due L si separano.'
    - id: 102
      type: syllable
      instruction: split-word
      picture: cow
      prompt: mucca
      say: Mucca.
      options: [mu, cca, ca, muc]
      answer: [muc, ca]
      silentOptions: yes
      hint: word-start
      wrongHints: { mu: doubles-only, cca: doubles-only }
      clue: «Sacco» si divide sac-co. Ora prova con «mucca».
      clueMarks: [mu<cc>a]
      explanation: '«Mucca» si divide muc-ca: le due C si separano.'
    - id: 103
      type: syllable
      instruction: split-word
      picture: tent
      prompt: tenda
      say: Tenda.
      options: [te, da, ten, nda]
      answer: [ten, da]
      silentOptions: yes
      hint: word-start
      wrongHints: { te: lmnr, nda: lmnr }
      clue: «Mondo» si divide mon-do. Ora prova con «tenda».
      clueMarks: [te<nd>a]
      explanation: '«Tenda» si divide ten-da: la N si stacca dalla D.'
    - id: 104
      type: syllable
      instruction: split-word
      picture: fox
      prompt: volpe
      say: Volpe.
      options: [vol, vo, pe, lpe]
      answer: [vol, pe]
      silentOptions: yes
      hint: word-start
      wrongHints: { vo: lmnr, lpe: lmnr }
      clue: «Talpa» si divide tal-pa. Ora prova con «volpe».
      clueMarks: [vo<lp>e]
      explanation: '«Volpe» si divide vol-pe: la L si stacca dalla P.'
    - id: 105
      type: syllable
      instruction: split-word
      picture: horse
      prompt: cavallo
      say: Cavallo.
      options: [val, llo, ca, lo, va]
      answer: [ca, val, lo]
      silentOptions: yes
      hint: word-start
      wrongHints: { va: doubles-only, llo: doubles-only }
      clue: «Anello» si divide a-nel-lo. Ora prova con «cavallo».
      clueMarks: [cava<ll>o]
      explanation: '«Cavallo» si divide ca-val-lo: le due L si separano.'
    - id: 106
      type: syllable
      instruction: split-word
      picture: drum
      prompt: tamburo
      say: Tamburo.
      options: [mbu, tam, bu, ta, ro]
      answer: [tam, bu, ro]
      silentOptions: yes
      hint: word-start
      wrongHints: { ta: lmnr, mbu: lmnr }
      clue: «Gambero» si divide gam-be-ro. Ora prova con «tamburo».
      clueMarks: [ta<mb>uro]
      explanation: '«Tamburo» si divide tam-bu-ro: la M si stacca dalla B.'
    - id: 107
      type: syllable
      instruction: split-word
      picture: birthday-cake
      prompt: torta
      say: Torta.
      options: [tor, rta, ta, to]
      answer: [tor, ta]
      silentOptions: yes
      hint: word-start
      wrongHints: { to: lmnr, rta: lmnr }
      clue: «Carta» si divide car-ta. Ora prova con «torta».
      clueMarks: [to<rt>a]
      explanation: '«Torta» si divide tor-ta: la R si stacca dalla T.'
    - id: 108
      type: choice
      instruction: choose-answer
      prompt: Qual è la prima sillaba di «nonno»?
      look: [nonno]
      options: [no, non, nonn]
      answer: non
      silentOptions: yes
      hint: word-start
      wrongHints: { no: doubles-only, nonn: doubles-only }
      clue: «Penna» si divide pen-na. Ora prova con «nonno».
      clueMarks: [no<nn>o]
      explanation: '«Nonno» si divide non-no: le doppie si separano. La prima sillaba è «non».'
    - id: 109
      type: choice
      instruction: choose-answer
      prompt: Qual è la prima sillaba di «lampada»?
      look: [lampada]
      options: [lam, la, lamp]
      answer: lam
      silentOptions: yes
      hint: word-start
      wrongHints: { la: lmnr, lamp: lmnr }
      clue: «Tempo» si divide tem-po. Ora prova con «lampada».
      clueMarks: [la<mp>ada]
      explanation: '«Lampada» si divide lam-pa-da: la M si stacca dalla P. La prima sillaba è «lam».'
    - id: 110
      type: choice
      instruction: choose-answer
      picture: teacup-without-handle
      prompt: Qual è l'ultima sillaba di «tazza»?
      say: Qual è l'ultima sillaba di «tazza»?
      look: [tazza]
      options: [zza, za]
      answer: za
      silentOptions: yes
      hint: word-start
      wrongHints: { zza: doubles-only }
      clue: «Pozzo» si divide poz-zo. Ora prova con «tazza».
      clueMarks: [ta<zz>a]
      explanation: "«Tazza» si divide taz-za: le due Z si separano. L'ultima sillaba è «za»."
    - id: 111
      type: choice
      instruction: choose-answer
      picture: sailboat
      prompt: Qual è l'ultima sillaba di «barca»?
      say: Qual è l'ultima sillaba di «barca»?
      look: [barca]
      options: [ca, rca]
      answer: ca
      silentOptions: yes
      hint: word-start
      wrongHints: { rca: lmnr }
      clue: «Parco» si divide par-co. Ora prova con «barca».
      clueMarks: [ba<rc>a]
      explanation: "«Barca» si divide bar-ca: la R si stacca dalla C. L'ultima sillaba è «ca»."
    - id: 112
      type: choice
      instruction: choose-answer
      prompt: Qual è la prima sillaba di «cappotto»?
      look: [cappotto]
      options: [ca, capp, cap]
      answer: cap
      silentOptions: yes
      hint: word-start
      wrongHints: { ca: doubles-only, capp: doubles-only }
      clue: «Tappeto» si divide tap-pe-to. Ora prova con «cappotto».
      clueMarks: [ca<pp>otto]
      explanation: '«Cappotto» si divide cap-pot-to: le doppie si separano. La prima sillaba è «cap».'
  2:
    - id: 201
      type: syllable
      instruction: split-word
      picture: fly
      prompt: mosca
      say: Mosca.
      options: [mo, ca, mos, sca]
      answer: [mo, sca]
      silentOptions: yes
      hint: can-start
      wrongHints: { mos: s-group, ca: s-group }
      clue: «Bosco» si divide bo-sco. Ora prova con «mosca».
      clueMarks: [mo<sc>a]
      explanation: '«Mosca» si divide mo-sca: la S resta con la C che la segue.'
    - id: 202
      type: syllable
      instruction: split-word
      picture: swan
      prompt: cigno
      say: Cigno.
      options: [gno, cig, ci, no]
      answer: [ci, gno]
      silentOptions: yes
      hint: can-start
      wrongHints: { cig: together, no: together }
      clue: «Ragno» si divide ra-gno. Ora prova con «cigno».
      clueMarks: [ci<gn>o]
      explanation: '«Cigno» si divide ci-gno: il gruppo GN resta unito.'
    - id: 203
      type: syllable
      instruction: split-word
      picture: leaf-fluttering-in-wind
      prompt: foglia
      say: Foglia.
      options: [lia, glia, fog, fo]
      answer: [fo, glia]
      silentOptions: yes
      hint: can-start
      wrongHints: { fog: together, lia: together }
      clue: «Maglie» si divide ma-glie. Ora prova con «foglia».
      clueMarks: [fo<gl>ia]
      explanation: '«Foglia» si divide fo-glia: il gruppo GL resta unito.'
    - id: 204
      type: syllable
      instruction: split-word
      picture: fish
      prompt: pesce
      say: Pesce.
      options: [ce, pes, sce, pe]
      answer: [pe, sce]
      silentOptions: yes
      hint: can-start
      wrongHints: { pes: together, ce: together }
      clue: «Fascia» si divide fa-scia. Ora prova con «pesce».
      clueMarks: [pe<sc>e]
      explanation: '«Pesce» si divide pe-sce: il gruppo SC resta unito.'
    - id: 205
      type: syllable
      instruction: split-word
      picture: castle
      prompt: castello
      say: Castello.
      options: [tel, stel, lo, ca, cas]
      answer: [ca, stel, lo]
      silentOptions: yes
      hint: can-start
      wrongHints: { cas: s-group, tel: s-group }
      clue: «Pasticcio» si divide pa-stic-cio. Ora prova con «castello».
      clueMarks: [ca<st>ello]
      explanation: '«Castello» si divide ca-stel-lo: la S resta con la T e le due L si separano.'
    - id: 206
      type: syllable
      instruction: split-word
      picture: zebra
      prompt: zebra
      say: Zebra.
      options: [zeb, ze, bra, ra]
      answer: [ze, bra]
      silentOptions: yes
      hint: can-start
      wrongHints: { zeb: together, ra: together }
      clue: «Libro» si divide li-bro. Ora prova con «zebra».
      clueMarks: [ze<br>a]
      explanation: '«Zebra» si divide ze-bra: il gruppo BR resta unito.'
    - id: 207
      type: syllable
      instruction: split-word
      picture: window
      prompt: finestra
      say: Finestra.
      options: [nes, fi, stra, ne, tra]
      answer: [fi, ne, stra]
      silentOptions: yes
      hint: can-start
      wrongHints: { nes: s-group, tra: s-group }
      clue: «Mostro» si divide mo-stro. Ora prova con «finestra».
      clueMarks: [fine<str>a]
      explanation: '«Finestra» si divide fi-ne-stra: la S resta con le consonanti che la seguono.'
    - id: 208
      type: choice
      instruction: choose-answer
      prompt: Come si divide «festa»?
      look: [divide «<festa>»]
      options: [fes-ta, fest-a, fe-sta]
      answer: fe-sta
      silentOptions: yes
      hint: can-start
      wrongHints: { fes-ta: s-group, fest-a: next-vowel }
      clue: «Posto» si divide po-sto. Ora prova con «festa».
      clueMarks: [divide «fe<st>a»]
      explanation: '«Festa» si divide fe-sta: la S resta con la T che la segue.'
    - id: 209
      type: choice
      instruction: choose-answer
      prompt: Come si divide «lavagna»?
      look: [divide «<lavagna>»]
      options: [la-vag-na, lav-a-gna, la-va-gna]
      answer: la-va-gna
      silentOptions: yes
      hint: can-start
      wrongHints: { la-vag-na: together, lav-a-gna: next-vowel }
      clue: «Disegno» si divide di-se-gno. Ora prova con «lavagna».
      clueMarks: [divide «lava<gn>a»]
      explanation: '«Lavagna» si divide la-va-gna: il gruppo GN resta unito.'
    - id: 210
      type: choice
      instruction: choose-answer
      prompt: Come si divide «maschera»?
      look: [divide «<maschera>»]
      options: [masc-he-ra, mas-che-ra, ma-sche-ra]
      answer: ma-sche-ra
      silentOptions: yes
      hint: can-start
      wrongHints: { mas-che-ra: s-group, masc-he-ra: together }
      clue: «Fischio» si divide fi-schio. Ora prova con «maschera».
      clueMarks: [divide «ma<sch>era»]
      explanation: '«Maschera» si divide ma-sche-ra: la S resta con il gruppo CH.'
    - id: 211
      type: choice
      instruction: choose-answer
      prompt: Come si divide «famiglia»?
      look: [divide «<famiglia>»]
      options: [fa-mi-glia, fa-mig-lia, fa-migl-ia]
      answer: fa-mi-glia
      silentOptions: yes
      hint: can-start
      wrongHints: { fa-mig-lia: together, fa-migl-ia: next-vowel }
      clue: «Coniglio» si divide co-ni-glio. Ora prova con «famiglia».
      clueMarks: [divide «fami<gl>ia»]
      explanation: '«Famiglia» si divide fa-mi-glia: il gruppo GL resta unito.'
    - id: 212
      type: choice
      instruction: choose-answer
      prompt: Come si divide «vetro»?
      look: [divide «<vetro>»]
      options: [vetr-o, ve-tro, vet-ro]
      answer: ve-tro
      silentOptions: yes
      hint: can-start
      wrongHints: { vet-ro: together, vetr-o: next-vowel }
      clue: «Litri» si divide li-tri. Ora prova con «vetro».
      clueMarks: [divide «ve<tr>o»]
      explanation: '«Vetro» si divide ve-tro: il gruppo TR resta unito.'
  3:
    - id: 301
      type: syllable
      instruction: split-word
      prompt: acquario
      options: [a, qua, rio, ac, cqua]
      answer: [ac, qua, rio]
      silentOptions: yes
      hint: word-start
      wrongHints: { a: doubles, cqua: doubles }
      clue: «Acquisto» si divide ac-qui-sto. Ora prova con «acquario».
      clueMarks: [a<cq>uario]
      explanation: '«Acquario» si divide ac-qua-rio: la C e la Q si separano, come le doppie.'
    - id: 302
      type: syllable
      instruction: split-word
      prompt: poeta
      options: [ta, e, po, poe]
      answer: [po, e, ta]
      silentOptions: yes
      hint: two-vowels
      wrongHints: { poe: vowels-apart }
      clue: «Eroe» si divide e-ro-e. Ora prova con «poeta».
      clueMarks: [p<oe>ta]
      explanation: '«Poeta» si divide po-e-ta: la O e la E si dicono con due colpi di voce.'
    - id: 303
      type: syllable
      instruction: split-word
      picture: foot
      prompt: piede
      say: Piede.
      options: [de, pie, e, pi]
      answer: [pie, de]
      silentOptions: yes
      hint: two-vowels
      wrongHints: { pi: vowels-together, e: vowels-together }
      clue: «Fieno» si divide fie-no. Ora prova con «piede».
      clueMarks: [p<ie>de]
      explanation: '«Piede» si divide pie-de: la I e la E si dicono con un solo colpo di voce.'
    - id: 304
      type: syllable
      instruction: split-word
      picture: woman-teacher
      prompt: maestra
      say: Maestra.
      options: [ma, stra, mae, e]
      answer: [ma, e, stra]
      silentOptions: yes
      hint: two-vowels
      wrongHints: { mae: vowels-apart }
      clue: «Aereo» si divide a-e-re-o. Ora prova con «maestra».
      clueMarks: [m<ae>stra]
      explanation: '«Maestra» si divide ma-e-stra: la A e la E si separano. La S resta con TR.'
    - id: 305
      type: syllable
      instruction: split-word
      picture: egg
      prompt: uovo
      say: Uovo.
      options: [o, u, uo, vo]
      answer: [uo, vo]
      silentOptions: yes
      hint: two-vowels
      wrongHints: { u: vowels-together, o: vowels-together }
      clue: «Fuoco» si divide fuo-co. Ora prova con «uovo».
      clueMarks: [<uo>vo]
      explanation: '«Uovo» si divide uo-vo: la U e la O si dicono con un solo colpo di voce.'
    - id: 306
      type: syllable
      instruction: split-word
      picture: koala
      prompt: koala
      say: Koala.
      options: [la, koa, ko, a]
      answer: [ko, a, la]
      silentOptions: yes
      hint: two-vowels
      wrongHints: { koa: vowels-apart }
      clue: «Boa» si divide bo-a. Ora prova con «koala».
      clueMarks: [k<oa>la]
      explanation: '«Koala» si divide ko-a-la: la O e la A si dicono con due colpi di voce.'
    - id: 307
      type: choice
      instruction: choose-answer
      prompt: Come si divide «acqua»?
      look: [divide «<acqua>»]
      options: [a-cqua, ac-qu-a, ac-qua]
      answer: ac-qua
      silentOptions: yes
      hint: split-and-join
      wrongHints: { a-cqua: doubles, ac-qu-a: vowels-together }
      clue: «Nacque» si divide nac-que. Ora prova con «acqua».
      clueMarks: [divide «a<cq>ua»]
      explanation: '«Acqua» si divide ac-qua: la C e la Q si separano. La U resta con la A.'
    - id: 308
      type: choice
      instruction: choose-answer
      picture: lion
      prompt: Come si divide «leone»?
      say: Come si divide «leone»?
      look: [divide «<leone>»]
      options: [leo-ne, le-o-ne, le-on-e]
      answer: le-o-ne
      silentOptions: yes
      hint: apart-then-consonants
      wrongHints: { leo-ne: vowels-apart, le-on-e: next-vowel }
      clue: «Museo» si divide mu-se-o. Ora prova con «leone».
      clueMarks: [divide «l<eo>ne»]
      explanation: '«Leone» si divide le-o-ne: la E e la O si dicono con due colpi di voce.'
    - id: 309
      type: choice
      instruction: choose-answer
      picture: tulip
      prompt: Come si divide «fiore»?
      say: Come si divide «fiore»?
      look: [divide «<fiore>»]
      options: [fi-ore, fi-o-re, fio-re]
      answer: fio-re
      silentOptions: yes
      hint: two-vowels
      wrongHints: { fi-o-re: vowels-together, fi-ore: vowels-together }
      clue: «Pioggia» si divide piog-gia. Ora prova con «fiore».
      clueMarks: [divide «f<io>re»]
      explanation: '«Fiore» si divide fio-re: la I e la O si dicono con un solo colpo di voce.'
    - id: 310
      type: choice
      instruction: choose-answer
      prompt: Come si divide «autunno»?
      look: [divide «<autunno>»]
      options: [au-tu-nno, a-u-tun-no, au-tun-no]
      answer: au-tun-no
      silentOptions: yes
      hint: doubles-and-vowels
      wrongHints: { a-u-tun-no: vowels-together, au-tu-nno: doubles-only }
      clue: «Pausa» si divide pau-sa. Ora prova con «autunno».
      clueMarks: [divide «<au>tunno»]
      explanation: '«Autunno» si divide au-tun-no: la A e la U restano unite. Le due N si separano.'
    - id: 311
      type: choice
      instruction: choose-answer
      prompt: Come si divide «teatro»?
      look: [divide «<teatro>»]
      options: [te-a-tro, te-at-ro, tea-tro]
      answer: te-a-tro
      silentOptions: yes
      hint: apart-then-consonants
      wrongHints: { tea-tro: vowels-apart, te-at-ro: together }
      clue: «Idea» si divide i-de-a. Ora prova con «teatro».
      clueMarks: [divide «t<ea>tro»]
      explanation: '«Teatro» si divide te-a-tro: la E e la A si separano. Il gruppo TR resta unito.'
    - id: 312
      type: choice
      instruction: choose-answer
      prompt: Come si divide «paese»?
      look: [divide «<paese>»]
      options: [pa-es-e, pae-se, pa-e-se]
      answer: pa-e-se
      silentOptions: yes
      hint: apart-then-consonants
      wrongHints: { pae-se: vowels-apart, pa-es-e: next-vowel }
      clue: «Maestro» si divide ma-e-stro. Ora prova con «paese».
      clueMarks: [divide «p<ae>se»]
      explanation: '«Paese» si divide pa-e-se: la A e la E si dicono con due colpi di voce.'
