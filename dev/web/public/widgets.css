.home-screen {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: center;
  gap: 10px;
  min-width: 0;
  padding: 12px 4px;
  border-radius: 16px;
  background: #71858c;
  user-select: none;
}

.widget-flex {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-items: flex-start;
  box-sizing: border-box;
  max-width: 100%;
  padding: 0;
  overflow: hidden;
  border: 0;
  background: none;
}

button.widget-flex:active {
  opacity: 0.7;
}

.widget-line,
.widget-paragraph {
  flex-shrink: 0;
  max-width: 100%;
  overflow: hidden;
  line-height: normal;
}

.widget-line {
  text-overflow: ellipsis;
  white-space: nowrap;
}

.widget-paragraph {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  overflow-wrap: anywhere;
}
