import type { Wording } from "./wording";

export const portuguese: Wording = {
  articles: ["o", "os", "as", "um", "uma", "seu", "sua"],
  cues: {
    signs: [
      /contrat(a|ou|ado)|recrut(a|ou)|compr(a|ou)|(garant(e|iu|ido)|assegur(a|ou))(?! que)|reforça-se|repesca/,
      /reforçou-se|apresent(a|ou)(?! (\S+ )?proposta)|concluiu|paga(?= <m)/,
      /reforça (defesa|ataque|meio-campo|lateral|ala|baliza)|recebe reforço/,
    ],
    joins: [
      /assin(a|am|ou|ado)( contrato)?( (pel[oa]s?|com))?|reforç(a|ou)|rum(a|ou)( (ao|à|aos|a))?/,
      /junt(a|ou)-se|mud(a|ou)-se|transfer(e|iu)-se/,
      /(regressa|regressou|volta|retorna|de regresso) (ao|à|a)(?= <)/,
      /(cedido|emprestado|vendido) (ao|aos|à)|chega (ao|à|aos)|prossegue carreira/,
    ],
    sells: [
      /vend(e|eu)|emprest(a|ou)|ced(e|eu)|transfer(e|iu)|liber[t]?a/,
      /(cedido|emprestado|vendido) pel[oa]s?/,
    ],
    leaves: [
      /deix(a|am|ou)(?= (a )?<[tn]| sub| clube)|abandon(a|ou)|troc(a|ou)|rescind\S*|despede-se|se despede|sai/,
      /despediu(-se)?|diz adeus|despedida/,
    ],
    announces: [/anunci(a|ou|ado|aram)|confirm(a|ou|ado|ada)|informou/],
    official: [/(é )?oficial(mente)?|oficializ(a|ou|ado|ada)/],
    newcomer: [
      /é (mais )?(novo |recente )?reforço( d[oa]s?)?|(novo|como) reforço( d[oa]s?)?/,
      /apresentado|(anunciad|oficializad|confirmad)[oa] (pel[oa]|n[oa]|como)|(nova aquisição|cara nova)/,
    ],
    agreed: [
      /acordo|acord(aram|ado)|acert(a|ou|o|ado|ada)|fech(a|ou|ado|ada)(?! (a )?porta)/,
      /aceit(a|ou)/,
    ],
    imminent: [
      /a caminho( d[oae]s?)?/,
      /(vai|irá|deverá|deve)(?= (ser|reforçar|jogar|assinar|rumar|representar|contratar|emprestar|deixar|rodar) )/,
      /será|prestes a|iminente|prepara-se para|malas feitas|para assinar/,
    ],
    medical: [/exames( médicos)?|viaj\S*|já está em|desembarca|é esperado/],
    close: [
      /(perto|próxim[oa]s?(?= d)|a passo|à beira)( d[oae]s?| de)?( (chegar a )?(acordo|fechar|assinar|acertar))?/,
      /avança (em|por)|aproxima\S*|por detalhes|aceler\S*|ultima|encaminh\S*/,
    ],
    talks: [
      /negoce?i(a|am|ar|ação|ações|ando|ado)|conversa(s|ções)|contac?tos?|tratativas|diálogo/,
      /reuni\S*|reúne\S*|braço de ferro|(conversam?|discutem?|trata)(?= com )/,
    ],
    bid: [/propostas?( oficial)?|ofertas?|oferec\S*|propõe|propôs|investida/],
    rejects: [/rejeit\S*|recus\S*|nega por|dá nega/],
    wants: [
      /quer|querem|interess(e|ado|ados)|mira|estuda|avalia|tenta\S*|sond\S*|consulta/,
      /monitora|procura|busca|pretende|pondera|de olho|atrás de|pensa em|insist\S*/,
      /não desist\S*|prepara (\S+ )?(proposta|oferta|investida|raide)|prioridade|alvo|desejo/,
      /disposto a|atacam?|(segue|acompanha)m? de perto/,
      /cobiça|aperta( cerco)?|observ\S*|entra (na corrida|em cena)|dá tudo por|coloc\S+ (\S+ )?na (mira|lista)/,
    ],
    wanted: [
      /na mira( d[oa]s?)?|interessa( ao| à| a)?|apontad\S*|cobiçad\S*|radar|na lista/,
      /desperta\S*|associad\S*|referenciad\S*|rumor\S*|agrada\S*/,
      /na (agenda|rota)( d[oa]s?)?|(é )?alvo d[oa]s?|pretendido/,
    ],
    stalls: [/impasse|congela\S*|revés|trava\S*|complic\S*|emperr\S*|esfria/],
    denies: [
      /desment\S*|neg(a|ou)|descart\S*|desist\S*|(cai|caiu|cair) por terra|deixa cair|abort\S*|colaps\S*/,
      /fracass\S*|falh(a|ou|ada)|(encerr|romp|abandon)\S* (conversas|negocia\S*)/,
      /não (vai|sai|sairá|será|está à venda|quer)|ponto final|inegociável|cancel\S*/,
      /fim da negociação|((abandona|deixa)( a)?|sai da) (corrida|luta|disputa)/,
    ],
    stays: [
      /fica(r|rá)?( n[oa])?|permanec\S*|continuidade|segura/,
      /mant(er|ém)|prende|banca|conta com/,
    ],
    renews: [/renov\S*|prolong\S*|blinda/],
    toSign: [
      /contrata(r|ção)( d[eoa]| por)?|chegadas? de|(aquisição|compra|regresso) de|comprar/,
      /levar|tirar|repatriar|contratá-lo/,
    ],
    toJoin: [
      /(para |pode )?(reforçar|rumar( ao| à)?|jogar n[oa]s?|representar)/,
      /assinar( pel[oa]| com)?/,
      /(transferência|empréstimo|mudança|saída|sair|ida|venda) (para|ao)|voltar ao|rumo (ao|à)|transferir-se para|destino/,
      /segue para|seguir para|mudar-se para|(se )?juntar(-se)? (ao|à|a)|retorno ao/,
    ],
    toLeave: [
      /(de )?saídas?|dispens\S*|sair|deixar|vend(a|as|er)|trocar|rescisão|perder|emprestar/,
      /abrir mão|libertar|encaixe|(só|não) sai/,
    ],
    needs: [/reforços?|reforçar (ataque|defesa|plantel|elenco)/],
    future: [/futuro|solução/],
    unnamedClubs: [
      /(vários|outros?|novo) (clubes?|emblemas?|interessados)|pretendentes|assédio|clube (da <name>|\S+(ês|ano|ol|ão|ita|co))/,
    ],
    move: [/transferências?|negócio|mercado/],
    asks: [/ped(e|iu|ir)|preço|exig\S*|estipula|avaliad\S*|cust(ou|ado)|a troco de/],
    loan: [/(por |a título de )?empréstimo|emprestad[oa]|cedid[oa]/],
    free: [
      /custo zero|(chega|estava|jogador|fica) livre|livre no mercado|sem custos|de graça|agente livre/,
    ],
    permanent: [/(em|a título) definitivo|definitiva/],
    clause: [
      /cláusula( de re[s]?cisão)?|multa( rescisória)?|opção de compra|blindado|bónus|bônus/,
      /objetivos/,
    ],
    wages: [/salári\S*|por (ano|mês|época|temporada)|comissão|render/],
    not: [/não|nem|sem|nunca/],
    maybe: [/pode(m|rá|ria)?|terá|terão|possível|se|caso/],
    from: [
      /(proveniente|oriundo|vindo|procedente|chega|vem) d[oae]s?|junto ao/,
      /pertenc\S* (ao|aos|à)|(jogava|alinhava|estava|atuava|alinha) n[oa]s?|representava/,
      /ligado ao|ao serviço d[oa]/,
      /(joga|atua) n[oa]s?|por (empréstimo|cedência) d[oa]s?|que (defende|defendeu)/,
    ],
    former: [/ex|antigo|formado n[oa]|passou pel[oa]|passage\S* (por|pel[oa])/],
    rival: [/rival|também|concorrência|igualmente|frente ao|contra/],
    replaces: [/substitu\S*|sucessor|render|alternativa|após|depois de/],
    position: [
      /avançado|atacante|extremo|ponta( de lança)?|médio|meia(-atacante)?|volante/,
      /defesa(-\S+)?|zagueiro|central|lateral(-\S+)?|guarda-redes|guardião|goleiro/,
      /centroavante|jogador|futebolista|jovem|joia|promessa|talento|craque|capitão/,
      /internacional|goleador/,
    ],
    staff: [
      /treinador|técnico|presidente|diretor|empresário|agente|comentador|orientado por/,
      /auxiliar/,
    ],
    source: [/segundo|diz|afirma|avança|revela|jornalista|jornal|notícia/],
  },
  hints: {
    market: "transferi* janela",
    move: "reforcam repatria* resgata* novo_jogador contratam assegura* juntam_se vai_jogar nova_jogadora vai_representar",
    newcomer: "aquisic*",
    arrival:
      "chega chegar chegada chegou regress* volta_a desembarca proveniente oriundo segue_para rumo",
    loan: "cede ceder cedencia",
    pursuit:
      "interess* hipotese identificad* assedio substitut* corrida_por concorrencia scout desist* desviar disputa_por seduz* consulta*",
    wish: "quer querem pode podera possivel tenta",
    deal: "fechar encaminh* conversa* passe fumo_branco dossie* direitos_economicos titulo_definitivo",
    exit: "deixa_o deixou_o vendid* adeus deixa excedent* negociavel",
    future: "destino desafio novela permanen*",
    nearing: "avanca",
    official: "apresentad*",
    money: "€ £ $ million* millon* milho* milhao euros kilos",
    contract: "contract contrat contrato ate valido epocas temporadas",
    renewal: "blinda* continuidade novo_contrato contrato_profissional segura",
    staff:
      "tecnicos adjunto selecionador* dirigente* arbitr* lenda preparador comando demit* demiss* comandar",
    unveiling: "apresentacao primeiras_palavras primeiro_dia primeiro_treino",
    roundUp: "ultimas_noticias mercado_record por_ca la_fora capas",
    successor: "substitu* sucessor*",
    agent: "agent agente empresario representante entourage",
    business:
      "sponsor* invest* patrocin* bilhete* ingresso* camisola televis* eleic* eleitoral candidat* inscri* fantasy saf justica tribunal obras acionist* divida*",
  },
};
