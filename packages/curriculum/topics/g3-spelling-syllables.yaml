title: Dividere in sillabe
order: 11
picture: scissors
rule: Le doppie e CQ si dividono; L, M, N, R si staccano dalla consonante che segue. GN, GL, CH e la S con un'altra consonante restano uniti. A, E, O vicine si separano.
example: Gat-to, cam-po, pa-sta, ra-gno, ac-qua, le-o-ne.
instructions:
  split-word: Componi la parola con le sillabe giuste.
hints:
  clap: Di' la parola lentamente e batti le mani a ogni sillaba. Ogni sillaba ha una vocale.
  doubles: "Le doppie e CQ si dividono: una lettera resta prima, l'altra va nella sillaba dopo."
  lmnr: L, M, N, R chiudono la sillaba quando dopo c'è un'altra consonante.
  s-group: La S va insieme alla consonante che la segue, se non è una doppia.
  together: 'Gruppi come GN, GL, SC, CH, TR e BR non si dividono: cominciano la sillaba.'
  word-start: Le consonanti vicine restano unite solo se possono cominciare una parola.
  vowels-apart: Le vocali A, E, O, quando sono vicine, stanno in sillabe diverse.
  vowels-together: I e U restano con la vocale vicina, se le dici con un solo colpo di voce.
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
      wrongHints: { pa: doubles, lla: doubles }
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
      wrongHints: { mu: doubles, cca: doubles }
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
      wrongHints: { va: doubles, llo: doubles }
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
      explanation: '«Torta» si divide tor-ta: la R si stacca dalla T.'
    - id: 108
      type: choice
      instruction: choose-answer
      prompt: Qual è la prima sillaba di «nonno»?
      options: [no, non, nonn]
      answer: non
      silentOptions: yes
      hint: word-start
      wrongHints: { no: doubles, nonn: doubles }
      explanation: '«Nonno» si divide non-no: le doppie si separano. La prima sillaba è «non».'
    - id: 109
      type: choice
      instruction: choose-answer
      prompt: Qual è la prima sillaba di «lampada»?
      options: [lam, la, lamp]
      answer: lam
      silentOptions: yes
      hint: word-start
      wrongHints: { la: lmnr, lamp: lmnr }
      explanation: '«Lampada» si divide lam-pa-da: la M si stacca dalla P. La prima sillaba è «lam».'
    - id: 110
      type: choice
      instruction: choose-answer
      prompt: Qual è l'ultima sillaba di «tazza»?
      options: [zza, za]
      answer: za
      silentOptions: yes
      hint: word-start
      wrongHints: { zza: doubles }
      explanation: "«Tazza» si divide taz-za: le due Z si separano. L'ultima sillaba è «za»."
    - id: 111
      type: choice
      instruction: choose-answer
      prompt: Qual è l'ultima sillaba di «barca»?
      options: [ca, rca]
      answer: ca
      silentOptions: yes
      hint: word-start
      wrongHints: { rca: lmnr }
      explanation: "«Barca» si divide bar-ca: la R si stacca dalla C. L'ultima sillaba è «ca»."
    - id: 112
      type: choice
      instruction: choose-answer
      prompt: Qual è la prima sillaba di «cappotto»?
      options: [ca, capp, cap]
      answer: cap
      silentOptions: yes
      hint: word-start
      wrongHints: { ca: doubles, capp: doubles }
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
      hint: word-start
      wrongHints: { mos: s-group, ca: s-group }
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
      hint: word-start
      wrongHints: { cig: together, no: together }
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
      hint: word-start
      wrongHints: { fog: together, lia: together }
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
      hint: word-start
      wrongHints: { pes: together, ce: together }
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
      hint: word-start
      wrongHints: { cas: s-group, tel: s-group }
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
      hint: word-start
      wrongHints: { zeb: together, ra: together }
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
      hint: word-start
      wrongHints: { nes: s-group, tra: s-group }
      explanation: '«Finestra» si divide fi-ne-stra: la S resta con le consonanti che la seguono.'
    - id: 208
      type: choice
      instruction: choose-answer
      prompt: Come si divide «festa»?
      options: [fes-ta, fest-a, fe-sta]
      answer: fe-sta
      silentOptions: yes
      hint: word-start
      wrongHints: { fes-ta: s-group, fest-a: s-group }
      explanation: '«Festa» si divide fe-sta: la S resta con la T che la segue.'
    - id: 209
      type: choice
      instruction: choose-answer
      prompt: Come si divide «lavagna»?
      options: [la-vag-na, lav-a-gna, la-va-gna]
      answer: la-va-gna
      silentOptions: yes
      hint: word-start
      wrongHints: { la-vag-na: together }
      explanation: '«Lavagna» si divide la-va-gna: il gruppo GN resta unito.'
    - id: 210
      type: choice
      instruction: choose-answer
      prompt: Come si divide «maschera»?
      options: [masc-he-ra, mas-che-ra, ma-sche-ra]
      answer: ma-sche-ra
      silentOptions: yes
      hint: word-start
      wrongHints: { mas-che-ra: s-group, masc-he-ra: together }
      explanation: '«Maschera» si divide ma-sche-ra: la S resta con il gruppo CH.'
    - id: 211
      type: choice
      instruction: choose-answer
      prompt: Come si divide «famiglia»?
      options: [fa-mi-glia, fa-mig-lia, fa-migl-ia]
      answer: fa-mi-glia
      silentOptions: yes
      hint: word-start
      wrongHints: { fa-mig-lia: together, fa-migl-ia: together }
      explanation: '«Famiglia» si divide fa-mi-glia: il gruppo GL resta unito.'
    - id: 212
      type: choice
      instruction: choose-answer
      prompt: Come si divide «vetro»?
      options: [vetr-o, ve-tro, vet-ro]
      answer: ve-tro
      silentOptions: yes
      hint: word-start
      wrongHints: { vet-ro: together, vetr-o: together }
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
      explanation: '«Acquario» si divide ac-qua-rio: la C e la Q si separano, come le doppie.'
    - id: 302
      type: syllable
      instruction: split-word
      prompt: poeta
      options: [ta, e, po, poe]
      answer: [po, e, ta]
      silentOptions: yes
      hint: clap
      wrongHints: { poe: vowels-apart }
      explanation: '«Poeta» si divide po-e-ta: la O e la E stanno in sillabe diverse.'
    - id: 303
      type: syllable
      instruction: split-word
      picture: foot
      prompt: piede
      say: Piede.
      options: [de, pie, e, pi]
      answer: [pie, de]
      silentOptions: yes
      hint: clap
      wrongHints: { pi: vowels-together, e: vowels-together }
      explanation: '«Piede» si divide pie-de: la I e la E restano nella stessa sillaba.'
    - id: 304
      type: syllable
      instruction: split-word
      picture: woman-teacher
      prompt: maestra
      say: Maestra.
      options: [ma, stra, mae, e]
      answer: [ma, e, stra]
      silentOptions: yes
      hint: clap
      wrongHints: { mae: vowels-apart }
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
      hint: clap
      wrongHints: { u: vowels-together, o: vowels-together }
      explanation: '«Uovo» si divide uo-vo: la U e la O restano nella stessa sillaba.'
    - id: 306
      type: syllable
      instruction: split-word
      picture: koala
      prompt: koala
      say: Koala.
      options: [la, koa, ko, a]
      answer: [ko, a, la]
      silentOptions: yes
      hint: clap
      wrongHints: { koa: vowels-apart }
      explanation: '«Koala» si divide ko-a-la: la O e la A stanno in sillabe diverse.'
    - id: 307
      type: choice
      instruction: choose-answer
      prompt: Come si divide «acqua»?
      options: [a-cqua, ac-qu-a, ac-qua]
      answer: ac-qua
      silentOptions: yes
      hint: word-start
      wrongHints: { a-cqua: doubles, ac-qu-a: vowels-together }
      explanation: '«Acqua» si divide ac-qua: la C e la Q si separano. La U resta con la A.'
    - id: 308
      type: choice
      instruction: choose-answer
      prompt: Come si divide «leone»?
      options: [leo-ne, le-o-ne, le-on-e]
      answer: le-o-ne
      silentOptions: yes
      hint: clap
      wrongHints: { leo-ne: vowels-apart }
      explanation: '«Leone» si divide le-o-ne: la E e la O stanno in sillabe diverse.'
    - id: 309
      type: choice
      instruction: choose-answer
      prompt: Come si divide «fiore»?
      options: [fi-ore, fi-o-re, fio-re]
      answer: fio-re
      silentOptions: yes
      hint: clap
      wrongHints: { fi-o-re: vowels-together, fi-ore: vowels-together }
      explanation: '«Fiore» si divide fio-re: la I e la O restano nella stessa sillaba.'
    - id: 310
      type: choice
      instruction: choose-answer
      prompt: Come si divide «autunno»?
      options: [au-tu-nno, a-u-tun-no, au-tun-no]
      answer: au-tun-no
      silentOptions: yes
      hint: clap
      wrongHints: { a-u-tun-no: vowels-together, au-tu-nno: doubles }
      explanation: '«Autunno» si divide au-tun-no: la A e la U restano unite. Le due N si separano.'
    - id: 311
      type: choice
      instruction: choose-answer
      prompt: Come si divide «teatro»?
      options: [te-a-tro, te-at-ro, tea-tro]
      answer: te-a-tro
      silentOptions: yes
      hint: clap
      wrongHints: { tea-tro: vowels-apart, te-at-ro: together }
      explanation: '«Teatro» si divide te-a-tro: la E e la A si separano. Il gruppo TR resta unito.'
    - id: 312
      type: choice
      instruction: choose-answer
      prompt: Come si divide «paese»?
      options: [pa-es-e, pae-se, pa-e-se]
      answer: pa-e-se
      silentOptions: yes
      hint: clap
      wrongHints: { pae-se: vowels-apart }
      explanation: '«Paese» si divide pa-e-se: la A e la E stanno in sillabe diverse.'
