import { FEMININE_CLUBS, type Phrasebook } from "./phrasebook";

const wordings: Phrasebook["wordings"] = {
  preview: {
    titles: `{club} x {other}: prováveis escalações e desfalques
      {coach} cobra intensidade {of club} contra {the other}
      {club} aposta em {surname} para receber {the other}
      Três duelos que podem decidir {club} x {other}
      {other} tem teste duro na casa {of club}`,
    leads: `{the club} recebe {the other} {competition}, com {player} como principal arma.
      {the other} visita {the club} {competition} com a missão de parar {player}.
      {coach} ainda tem dúvidas para escalar {the club} diante {of other} {competition}.`,
    followUps: `"Respeitamos o adversário, mas a casa é nossa", disse o técnico.
      A disputa no meio-campo deve ditar o ritmo.
      A expectativa é de estádio lotado.`,
  },
  lineups: {
    titles: `{surname} é titular {of club} contra {the other}
      Escalações confirmadas: {club} vai no {formation} diante {of other}
      {coach} escala {surname} no ataque {of club} para pegar {the other}`,
    leads: `{player} começa jogando na partida {of club} contra {the other} {competition}.
      {coach} arma {the club} no {formation} contra {the other}, com {player} no ataque.`,
    followUps: `As duas equipes já fazem o aquecimento.
      A bola rola em menos de uma hora.`,
  },
  opener: {
    titles: `{surname} abre o placar para {the club} contra {the other}
      Ao vivo: {club} sai na frente {of other}
      Gol de {surname} coloca {the club} em vantagem sobre {the other}`,
    leads: `{player} abriu o placar para {the club} contra {the other} no minuto {minute}.
      {the club} saiu na frente {of other} {competition} com um gol de {player}.`,
    followUps: `Foi a primeira chance clara do jogo.
      {coach} vibrou muito à beira do campo.`,
  },
  win: {
    titles: `{surname} marca e {club} vence {the other} por {score}
      {club} bate {the other} com gol de {surname}
      {surname} decide e {club} supera {the other}
      Eficiente, {club} derrota {the other}
      {other} para na defesa {of club} e perde por {score}
      {club} faz a sua parte e ganha {of other}`,
    leads: `{player} marcou no minuto {minute} e {the club} venceu {the other} por {score} {competition}.
      {the club} ganhou {of other} por {score}, com gol decisivo de {player}.
      Um gol de {player} encaminhou o {score} {of club} sobre {the other} {competition}.`,
    followUps: `O time de {coach} segurou a vantagem sem sustos.
      {the other} pressionou no fim, mas errou o último passe.
      Foi uma vitória mais de paciência do que de brilho.`,
  },
  rout: {
    titles: `{club} goleia {the other} por {score}
      {club} dá show e atropela {the other}
      {other} não vê a cor da bola contra {the club}
      {surname} comanda goleada {of club} sobre {the other}`,
    leads: `{the club} atropelou {the other} por {score} {competition}, e {player} deixou o dele.
      {the other} não teve resposta e levou {score} {of club} de {player}.`,
    followUps: `{coach} falou em melhor atuação da temporada.
      O placar poderia ter sido ainda maior.
      O jogo estava resolvido bem antes do apito final.`,
  },
  lateWin: {
    titles: `{surname} marca no fim e {club} vence {the other}
      No apagar das luzes, {club} derruba {the other}
      {club} arranca vitória dramática sobre {the other}
      {surname} vira herói {of club} nos minutos finais`,
    leads: `{player} marcou nos minutos finais o gol do {score} {of club} sobre {the other} {competition}.
      {the other} segurava o empate quando {player} fez {score} para {the club}.`,
    followUps: `O banco inteiro invadiu o campo para comemorar.
      "Este time nunca deixa de acreditar", disse {coach}.`,
  },
  comeback: {
    titles: `De virada, {club} vence {the other} por {score}
      {surname} garante a virada {of club} sobre {the other}
      {other} sai na frente, mas cede a virada {to club}
      {club} mostra força e vira sobre {the other}`,
    leads: `{the club} venceu {the other} de virada por {score} {competition}, com gol decisivo de {player}.
      {the other} abriu o placar, mas {player} virou o jogo para {the club} no minuto {minute}.`,
    followUps: `{coach} elogiou a calma dos jogadores.
      Depois disso, o jogo não mudou mais de dono.`,
  },
  brace: {
    titles: `{surname} marca duas vezes e {club} vence {the other}
      Com dois de {surname}, {club} bate {the other}
      {other} não segura {surname} e cai diante {of club}
      {club} {score} {other}: {surname} rouba a cena`,
    leads: `{player} fez dois gols no {score} {of club} sobre {the other} {competition}.
      Dois gols de {player} levaram {the club} à vitória por {score} contra {the other}.`,
    followUps: `O {position} saiu de campo aplaudido.
      "Ele faz parecer fácil", resumiu {coach}.`,
  },
  draw: {
    titles: `{surname} garante o empate {of club} com {the other}
      {club} e {other} ficam no {score}
      {club} busca o empate contra {the other}
      Tudo igual entre {club} e {other} após gol de {surname}
      {other} vacila e cede o empate {to club}`,
    leads: `{player} marcou no minuto {minute} e {the club} empatou em {score} com {the other} {competition}.
      {the other} não segurou a vantagem e {player} fez o {score} para {the club}.`,
    followUps: `Os dois lados tiveram chances de vencer.
      {coach} considerou o resultado justo.`,
  },
  goalless: {
    titles: `{club} não sai do zero com {the other}
      {club} e {other} empatam sem gols
      {other} segura {the club} fora de casa`,
    leads: `{the club} e {the other} se anularam em um 0-0 {competition}.
      {player} teve a melhor chance {of club}, mas {the other} segurou o empate sem gols.`,
    followUps: `Foram poucas as chances claras.
      {coach} admitiu que faltou criatividade.`,
  },
  praise: {
    titles: `{coach} exalta {surname} após vitória {of club}
      Atuações {of club}: {surname} é o melhor contra {the other}
      "Ele nos dá algo diferente", diz técnico {of club} sobre {surname}
      {surname} avisa: "O melhor {of club} ainda está por vir"`,
    leads: `{coach}, técnico {of club}, destacou {player} depois do {score} sobre {the other}.
      {player} foi o melhor {of club} na vitória contra {the other} {competition}.`,
    followUps: `"Ninguém treina mais do que ele, e isso aparece", disse o treinador.
      O {position} garante que o time está só começando.`,
  },
  inquest: {
    titles: `{coach} cobra reação após derrota {of club} para {the other}
      O que deu errado para {the club} contra {the other}?
      {surname} lamenta tropeço {of club}: "Ficamos devendo"`,
    leads: `{the club} busca explicações após perder por {score} para {the other} {competition}.
      {player} admitiu que {the club} ficou abaixo do seu nível no {score} diante {of other}.`,
    followUps: `{coach} estuda mudanças para o próximo jogo.
      O elenco teve uma sessão extra de vídeo.`,
  },
  injury: {
    titles: `{club} perde {surname} por {weeks} semanas por lesão
      {surname} se machuca e vira desfalque {of club}
      {club} confirma lesão de {surname} {ailment}
      Lesão de {surname} preocupa {the club}`,
    leads: `{player}, {position} {of club}, ficará cerca de {weeks} semanas fora por uma lesão {ailment}.
      Exames confirmaram que {player} sofreu uma lesão {ailment} no treino {of club}.`,
    followUps: `Não haverá necessidade de cirurgia.
      {coach} não quer apressar a recuperação.`,
  },
  renewal: {
    titles: `{surname} renova com {the club} até {year}
      {club} anuncia a renovação de {surname}
      "Aqui é a minha casa": {surname} renova contrato com {the club}`,
    leads: `{player} renovou o contrato com {the club} até {year}.
      {the club} confirmou a renovação do {position} {player}, que fica até {year}.`,
    followUps: `{coach} o considera peça fundamental.
      "Nunca pensei em estar em outro lugar", afirmou.`,
  },
  analysis: {
    titles: `Análise: como {surname} faz {the club} jogar
      O ajuste tático por trás da nova pressão {of club}
      Por que {coach} monta {the club} em torno de {surname}
      Nos bastidores {of club}: "Os detalhes decidem tudo"`,
    leads: `{coach} deu mais liberdade a {player} no time {of club}, e os rivais não conseguem marcá-lo.
      {the club} recupera a bola mais à frente, e {player} costuma ser o primeiro a recebê-la.`,
    followUps: `Veja os movimentos que explicam a mudança.
      Resta saber se funciona contra os melhores.`,
  },
  prospect: {
    titles: `Conheça {player}, a joia {of club}
      {surname} pede passagem no time principal {of club}
      {coach} pede paciência com {surname}, promessa {of club}`,
    leads: `{player} já treina com o elenco principal {of club} e tem agradado.
      {the club} vê em {player} o seu melhor {position} em anos.`,
    followUps: `"A hora dele vai chegar logo", garantiu {coach}.
      Os companheiros destacam a frieza diante do gol.`,
  },
  interest: {
    titles: `{other} tem interesse na contratação de {player}
      {other} quer contratar {player}, {of club}
      {player} entra na mira {of other}
      {other} monitora {player}, {position} {of club}`,
    leads: `{the other} tem interesse em contratar {player}, {of club}, avaliado em {fee} milhões de euros.
      {the other} monitora {player}, {position} {of club}, de olho em uma transferência.`,
    followUps: `Olheiros acompanharam vários jogos dele nesta temporada.
      Ele é um dos três nomes da lista.`,
  },
  talks: {
    titles: `{other} negocia a contratação de {player}
      {other} abre negociação com {the club} por {player}
      {player} negocia transferência para {the other}
      {other} avança nas conversas por {player}`,
    leads: `{the other} negocia com {the club} a transferência de {player}.
      {the other} conversa para contratar {player}, {of club}, por cerca de {fee} milhões de euros.`,
    followUps: `A forma de pagamento ainda separa os clubes.
      O {position} vê a mudança com bons olhos.`,
  },
  bid: {
    titles: `{other} oferece {fee} milhões de euros por {player}
      {other} faz proposta por {player}, {of club}
      {club} recebe proposta {of other} por {player}
      {other} apresenta oferta para contratar {player}`,
    leads: `{the other} fez uma proposta de {fee} milhões de euros para contratar {player}, {of club}.
      {the other} ofereceu {fee} milhões de euros {to club} pela transferência de {player}.`,
    followUps: `A resposta deve sair nos próximos dias.
      A oferta inclui bônus por jogos disputados.`,
  },
  agreed: {
    titles: `{other} chega a acordo para contratar {player}
      {player} fará exames médicos para assinar com {the other}
      {other} fecha acordo com {the club} por {player}
      Acordo fechado: {player} vai para {the other}`,
    leads: `{the other} chegou a um acordo com {the club} para contratar {player} por {fee} milhões de euros.
      {player} vai deixar {the club} rumo {to other} após um acordo de {fee} milhões de euros.`,
    followUps: `Os exames estão marcados para esta semana.
      Falta apenas a assinatura.`,
  },
  official: {
    titles: `Oficial: {other} contrata {player}
      {player} é o novo reforço {of other}
      {other} anuncia a contratação de {player}
      Oficial: {player} deixa {the club} e assina com {the other}`,
    leads: `{the other} anunciou a contratação de {player}, ex-{club}, por {fee} milhões de euros.
      {player} assinou com {the other}, que paga {fee} milhões de euros {to club}.`,
    followUps: `"Não vejo a hora de começar", disse o {position}.
      Ele treina amanhã com os novos companheiros.`,
  },
  denied: {
    titles: `{other} descarta a contratação de {player}
      {other} nega que vá contratar {player}
      Transferência de {player} para {the other} fracassa
      {other} desiste de contratar {player}`,
    leads: `{the other} descartou a contratação de {player}, {position} {of club}.
      {the other} desistiu de contratar {player}, {of club}.`,
    followUps: `O preço foi considerado alto demais.
      A prioridade agora é outra posição.`,
  },
};

const MASCULINE = { the: "o", of: "do", to: "ao" };
const FEMININE = { the: "a", of: "da", to: "à" };

export const PORTUGUESE: Phrasebook = {
  language: "pt",
  markets: ["Brazil", "Portugal"],
  wordings,
  competitions: {
    2: "pela Liga dos Campeões",
    3: "pela Liga Europa",
    11: "pela Copa Sul-Americana",
    531: "pela Supercopa da Uefa",
    39: "pela Premier League",
    140: "pelo Campeonato Espanhol",
    135: "pelo Campeonato Italiano",
    61: "pelo Campeonato Francês",
    78: "pela Bundesliga",
    94: "pelo Campeonato Português",
    71: "pelo Brasileirão",
  },
  otherLeague: "pelo campeonato",
  ailments: {
    Hamstring: "na coxa",
    Knee: "no joelho",
    Ankle: "no tornozelo",
    Calf: "na panturrilha",
    Groin: "na virilha",
    Shoulder: "no ombro",
  },
  positions: {
    Goalkeeper: "goleiro",
    Defender: "defensor",
    Midfielder: "meia",
    Attacker: "atacante",
  },
  notice: "Dados de demonstração. Este veículo, a notícia e as pessoas citadas são inventados.",
  inflect(preposition, name) {
    const isFeminine = name === "Inter" || FEMININE_CLUBS.test(name);
    return `${(isFeminine ? FEMININE : MASCULINE)[preposition]} ${name}`;
  },
};
